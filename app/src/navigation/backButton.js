/** A phone draws and names its own. */
export const backButtonOptions = () => ({});
