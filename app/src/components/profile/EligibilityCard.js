export function EligibilityCard() {
  return null;
}
