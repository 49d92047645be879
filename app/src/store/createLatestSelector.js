import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** `createSelector` for what depends on the time. The default would keep a result for every minute. */
export const createLatestSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
