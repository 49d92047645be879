export function EligibilityScreen() {
  return null;
}
