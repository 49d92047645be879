// A call that fails rejects with an error that has a `kind`: the backend's, or `keychain`.
import { PhoneField } from '@aptcal/core';
import * as v from 'valibot';
import { settingsChanged } from '../preferences';
import { keychainFailure } from './failures';
import { selectUserId } from './selectors';
import { retireToken } from './signOuts';
import { changingTokens, forgetToken, setTokenAside, userIdIn, withToken } from './token';
import { accountDeleted, signedIn, signedOut } from './watchSlice';

/** Resolves to `{resendAfterSeconds, isOnConsole}`. */
export const requestCode =
  (phone) =>
  (dispatch, getState, { accountApi }) =>
    accountApi.requestCode(phone);

const MARKS = 999_983;

/** Tells two numbers apart, all but once in a million, without keeping either: a hundred share a mark. */
const markFor = (phone) => Number(v.parse(PhoneField, phone).slice(-8)) % MARKS;

const startSession = (token, phone) =>
  changingTokens(async (dispatch, getState, services) => {
    // An earlier token is here only if its sign-out failed half-way, or another tab has signed in.
    await setTokenAside(services).catch(() => {});
    await services.tokenVault.write(token).catch(keychainFailure);
    dispatch(settingsChanged({ lastSyncAt: null }));
    dispatch(signedIn({ userId: userIdIn(token), numberMark: markFor(phone) }));
    await services.storage.flush();
  });

export const signIn =
  ({ phone, code }) =>
  async (dispatch, getState, { accountApi }) => {
    const { token } = await accountApi.verifyCode(phone, code);
    await dispatch(startSession(token, phone));
  };

/** Takes effect here at once. If the server cannot be reached, it is told later. */
export const signOut =
  () =>
  async (dispatch, getState, { storage }) => {
    dispatch(signedOut());
    await storage.flush();
    await dispatch(retireToken());
  };

/** Resolves to false when the session had already ended. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { accountApi }) => {
    const userId = selectUserId(getState());
    if (!(await dispatch(withToken(accountApi.deleteAccount)))) return false;
    dispatch(accountDeleted(userId));
    await dispatch(forgetToken());
    return true;
  };
