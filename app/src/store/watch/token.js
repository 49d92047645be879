import { jwtDecode } from 'jwt-decode';
import { keychainFailure } from './failures';
import { selectUserId } from './selectors';
import { sessionExpired } from './watchSlice';

export const userIdIn = (token) => jwtDecode(token).sub;

/**
 * A token that stays behind is never used, because only the stored session says who is signed in.
 * So a failure here can wait for the next start, which tries again.
 */
export const forgetToken =
  () =>
  (dispatch, getState, { tokenVault }) =>
    tokenVault.clear().catch(() => {});

/**
 * Runs `call(token)` for whoever is signed in, and resolves to whether it ran to its end. A 401,
 * or a token that has gone, signs them out.
 */
export const withToken =
  (call) =>
  async (dispatch, getState, { tokenVault, storage }) => {
    const userId = selectUserId(getState());
    const readToken = () => tokenVault.read().catch(keychainFailure);
    const token = await readToken();
    if (token && userIdIn(token) === userId) {
      try {
        await call(token);
        return true;
      } catch (error) {
        if (error.status !== 401) throw error;
      }
    }
    // The refusal of an earlier session must not end this one.
    if ((await readToken()) === token && userId && selectUserId(getState()) === userId) {
      dispatch(sessionExpired());
      await Promise.all([storage.flush(), dispatch(forgetToken())]);
    }
    return false;
  };
