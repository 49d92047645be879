export function OpenInApp() {
  return null;
}
