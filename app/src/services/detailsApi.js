export const createDetailsApi = () => ({});
