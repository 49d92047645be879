import { encode } from '../persistence/storedFormat';
import { filtersChanged } from '../preferences';
import { STORED_PROFILE, profileForgotten } from './profileSlice';

const ROWS = ['aptcal.profile.copy', 'aptcal.profile', 'aptcal.profile.unreadable'];

/** Rejects if anything may be left on the device. */
export const deleteProfile =
  () =>
  async (dispatch, getState, { storage, rows, documents }) => {
    dispatch(profileForgotten());
    dispatch(filtersChanged({ eligibleOnly: false, showMaybes: false }));
    await storage.flush();
    // Ordinary saving spares rows that could not be read, and those hold a profile too.
    const nothing = encode(STORED_PROFILE, { saved: null });
    await Promise.all([
      ...ROWS.map((key) => rows.write(key, nothing)),
      documents.sweepPickedCopies(),
    ]);
    await storage.retry();
  };
