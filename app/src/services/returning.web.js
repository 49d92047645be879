/**
 * A link opens in another tab, which may stand beside this one, so no event marks the return for
 * certain. What `listener` shows is there whenever the user looks back.
 */
export function onReturn(listener) {
  listener();
  return () => {};
}
