export const profileArea = { slices: [] };
