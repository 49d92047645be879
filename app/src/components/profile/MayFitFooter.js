export function MayFitFooter() {
  return null;
}
