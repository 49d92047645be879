export function AccountRow() {
  return null;
}
