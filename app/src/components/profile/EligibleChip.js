export function EligibleChip() {
  return null;
}
