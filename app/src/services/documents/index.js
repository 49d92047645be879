export const createDocumentServices = () => ({});
