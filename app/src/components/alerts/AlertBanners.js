export function AlertBanners() {
  return null;
}
