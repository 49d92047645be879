import { createSlice } from '@reduxjs/toolkit';
import { takingTurns } from '../takingTurns';

/** Each complex's `estimatedGain`, for sorting. `state` is `loading`, `loaded` or `failed`. */
export const gainsSlice = createSlice({
  name: 'gains',
  initialState: { state: 'loading', etag: null, byComplex: {} },
  reducers: {
    gainsChanged: (gains, { payload }) => ({ ...gains, ...payload }),
  },
});

const { gainsChanged } = gainsSlice.actions;

export const selectGains = (state) => state.gains;

const loadInTurn = takingTurns(async (dispatch, getState, { gainsApi }) => {
  const { etag } = selectGains(getState());
  if (!etag) dispatch(gainsChanged({ state: 'loading' }));
  try {
    dispatch(gainsChanged({ ...(await gainsApi.read(etag)), state: 'loaded' }));
  } catch (error) {
    if (!etag) dispatch(gainsChanged({ state: 'failed' }));
    if (!error.kind) throw error;
  }
});

/** A failure keeps what was read before. */
export const loadGains = () => loadInTurn;
