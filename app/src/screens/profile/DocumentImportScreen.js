export function DocumentImportScreen() {
  return null;
}
