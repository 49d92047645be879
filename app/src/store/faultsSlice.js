import { createSlice } from '@reduxjs/toolkit';

/** The messages of the app's own errors since it started. They are shown, and never sent or logged. */
export const faultsSlice = createSlice({
  name: 'faults',
  initialState: [],
  reducers: { faultCaught: (faults, { payload }) => [...faults, payload] },
});

export const selectFaults = (state) => state.faults;

/** Once for each message, since a listener may well throw again on hearing of it. */
export const reportFault = (error) => (dispatch, getState) => {
  const message = String(error?.message ?? error);
  if (!selectFaults(getState()).includes(message)) {
    dispatch(faultsSlice.actions.faultCaught(message));
  }
};
