// A call that fails rejects with an error that has a `kind`: the backend's, or `keychain`.
import { settingsChanged } from '../preferences';
import { keychainFailure } from './failures';
import { selectUserId } from './selectors';
import { forgetToken, userIdIn, withToken } from './token';
import { accountDeleted, signedIn, signedOut } from './watchSlice';

/** Resolves to `{resendAfterSeconds, isOnConsole}`. */
export const requestCode =
  (phone) =>
  (dispatch, getState, { accountApi }) =>
    accountApi.requestCode(phone);

export const signIn =
  ({ phone, code }) =>
  async (dispatch, getState, { accountApi, tokenVault }) => {
    const { token } = await accountApi.verifyCode(phone, code);
    await tokenVault.write(token).catch(keychainFailure);
    dispatch(settingsChanged({ lastSyncAt: null }));
    dispatch(signedIn(userIdIn(token)));
  };

export const signOut = () => (dispatch) => {
  dispatch(signedOut());
  return dispatch(forgetToken());
};

/** Resolves to false when the session had already ended. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { accountApi }) => {
    const userId = selectUserId(getState());
    if (!(await dispatch(withToken(accountApi.deleteAccount)))) return false;
    dispatch(accountDeleted(userId));
    // Another account may have signed in while the reply was on its way.
    if (!selectUserId(getState())) await dispatch(forgetToken());
    return true;
  };
