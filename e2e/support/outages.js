/** Fails the requests that match `pattern`, until `endOutageAtNextClick` ends that. */
export const startOutage = (page, pattern) =>
  page.route(pattern, async (route) => {
    const isBack = await page.evaluate(() => window.isBack).catch(() => false);
    return isBack ? route.continue() : route.abort();
  });

/** Not sooner, or the app's own retry could mend it before a button is pressed. */
export const endOutageAtNextClick = (page) =>
  page.evaluate(() => addEventListener('click', () => (window.isBack = true), { capture: true }));
