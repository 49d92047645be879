// Only the web has somewhere to hand a complex over to.
export const OpenInApp = () => null;
