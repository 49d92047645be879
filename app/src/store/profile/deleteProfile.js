import { filtersChanged } from '../preferences';
import { profileForgotten } from './profileSlice';

/** Rejects if anything may be left on the device. */
export const deleteProfile =
  () =>
  async (dispatch, getState, { storage, documents }) => {
    dispatch(profileForgotten());
    dispatch(filtersChanged({ eligibleOnly: false, showMaybes: false }));
    await storage.flush();
    await Promise.all([storage.erase('profile', { saved: null }), documents.sweepPickedCopies()]);
  };
