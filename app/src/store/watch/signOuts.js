import { takingTurns } from '../takingTurns';
import { classifyFailure } from './failures';
import { selectIsSignOutWaiting, signOutsChecked } from './syncSlice';
import { changingTokens, ifSignedOut, readSignOuts, setTokenAside, writeSignOuts } from './token';

/** Resolves to whether the token is dead now. A 401 says that it already was. */
const endSession = (accountApi, token) =>
  accountApi.signOut(token).then(
    () => true,
    (error) => classifyFailure(error) && error.status === 401,
  );

const forgetSignOuts = (ended) =>
  changingTokens(async (dispatch, getState, services) => {
    const waiting = (await readSignOuts(services)).filter((token) => !ended.includes(token));
    await writeSignOuts(services, waiting);
  });

const sendInTurn = takingTurns(async (dispatch, getState, services) => {
  // A keychain that cannot be used now is tried again at the next sync.
  const tokens = await readSignOuts(services).catch(() => []);
  const results = await Promise.all(tokens.map((token) => endSession(services.accountApi, token)));
  const ended = tokens.filter((token, index) => results[index]);
  if (ended.length) await dispatch(forgetSignOuts(ended)).catch(() => {});
  const isWaiting = ended.length < tokens.length;
  if (isWaiting !== selectIsSignOutWaiting(getState())) dispatch(signOutsChecked(isWaiting));
});

/** Tells the server of each sign-out that it has not heard of. */
export const sendSignOuts = () => sendInTurn;

/** Signs out a token that has no session beside it: after a sign-out, a crash or a reinstall. */
export const retireToken = () => async (dispatch) => {
  await dispatch(ifSignedOut(setTokenAside));
  await dispatch(sendSignOuts());
};
