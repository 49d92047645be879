const NONE = [];
export const selectWatchItems = () => NONE;
export const selectWatchItem = () => undefined;
export const starComplex = () => () => {};
export const unstarComplex = () => () => {};
export const restoreStar = () => () => {};
export const setEnabledEvents = () => () => {};
export const syncWatchlist = () => () => {};
export const watchArea = { slices: [] };
