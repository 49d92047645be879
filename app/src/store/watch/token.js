// Every change to the keychain is made under one lock, so that a renewal or a sign-out that comes
// late cannot overwrite or take away the token of a later sign-in.
import { distinct } from '@aptcal/core';
import { jwtDecode } from 'jwt-decode';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { keychainFailure } from './failures';
import { selectUserId } from './selectors';
import { sessionExpired } from './watchSlice';

export const userIdIn = (token) => jwtDecode(token).sub;

export const changingTokens = (work) => (dispatch, getState, services) =>
  services.exclusively('tokens', () => work(dispatch, getState, services), { isUrgent: true });

/** The tokens that were signed out here, and that the server has yet to hear of. */
export const readSignOuts = async ({ signOutVault }) =>
  (await signOutVault.read())?.split(' ') ?? [];

export const writeSignOuts = ({ signOutVault }, tokens) =>
  tokens.length ? signOutVault.write(tokens.join(' ')) : signOutVault.clear();

/** Moves the token, if there is one, to those that wait to be signed out. */
export async function setTokenAside(services) {
  const token = await services.tokenVault.read();
  if (!token) return;
  // The keychain has just answered, so a list that it cannot read is damaged, and not locked away.
  const waiting = await readSignOuts(services).catch(() => []);
  await writeSignOuts(services, distinct([...waiting, token]));
  await services.tokenVault.clear();
}

/**
 * Runs `work(services)` if nobody is signed in. A token that stays behind is never used, because
 * only the stored session says who is. So a failure here can wait for the next try.
 */
export const ifSignedOut = (work) =>
  changingTokens(async (dispatch, getState, services) => {
    await services.storage.refresh('watch');
    if (selectUserId(getState()) || selectIsStorageUnreadable(getState())) return;
    await work(services).catch(() => {});
  });

/** For a token that the server no longer takes. */
export const forgetToken = () => ifSignedOut(({ tokenVault }) => tokenVault.clear());

/** The earlier token works until it expires. iOS deletes it before it writes, so a failure puts it back. */
export const renewToken = (sent, renewed) =>
  changingTokens(async (dispatch, getState, { tokenVault }) => {
    const isStillInUse = (await tokenVault.read().catch(() => null)) === sent;
    if (isStillInUse)
      await tokenVault.write(renewed).catch(() => tokenVault.write(sent).catch(keychainFailure));
  });

/** The refusal of an earlier session must not end this one. */
const expireSession = (userId, refused) =>
  changingTokens(async (dispatch, getState, { tokenVault, storage }) => {
    await storage.refresh('watch');
    if ((await tokenVault.read().catch(keychainFailure)) !== refused) return;
    dispatch(sessionExpired(userId));
    await storage.flush();
  });

/**
 * Runs `call(token)` for whoever is signed in, and resolves to whether it ran to its end. A 401,
 * or a token that has gone, signs them out.
 */
export const withToken =
  (call) =>
  async (dispatch, getState, { tokenVault }) => {
    const userId = selectUserId(getState());
    const token = await tokenVault.read().catch(keychainFailure);
    if (token && userIdIn(token) === userId) {
      try {
        await call(token);
        return true;
      } catch (error) {
        if (error.status !== 401) throw error;
        await dispatch(expireSession(userId, token));
        await dispatch(forgetToken());
        return false;
      }
    }
    await dispatch(expireSession(userId, token));
    return false;
  };
