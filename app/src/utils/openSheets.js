const closers = new Set();

/** Returns how to forget the sheet again. */
export function trackSheet(close) {
  closers.add(close);
  return () => void closers.delete(close);
}

/** A sheet lies above every screen, so it must go before a notification can show its complex. */
export const closeOpenSheets = () => closers.forEach((close) => close());
