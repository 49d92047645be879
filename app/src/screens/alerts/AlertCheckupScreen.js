export function AlertCheckupScreen() {
  return null;
}
