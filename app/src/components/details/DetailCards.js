export function DetailCards() {
  return null;
}
