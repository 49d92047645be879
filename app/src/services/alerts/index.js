export const createAlertServices = () => ({});
