// A page can neither open the browser's settings nor run while it is closed.
export const alertDevice = {
  traits: () => ({ isWeb: true, isSamsung: false, limitsBattery: false, isSureToBeExact: true }),
  defineBackgroundRefresh() {},
  startBackgroundRefresh: async () => false,
};
