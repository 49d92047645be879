export const alertsArea = { slices: [] };
