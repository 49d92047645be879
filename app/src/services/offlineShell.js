// A phone has the app installed.
export const keepAppForOffline = () => {};
