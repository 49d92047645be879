export function VerdictBadge() {
  return null;
}
