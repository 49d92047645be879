export const detailsArea = { slices: [] };
