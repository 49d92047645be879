import { WATCH_EVENTS } from '@aptcal/core';
import { openDevice } from '../../../test/accounts/device';
import { createStandIn } from '../../../test/accounts/standIn';
import { confirmAct, requestAct, selectEndings, undoEnding } from '../acts';
import { progressChanged } from '../preferences';
import * as watch from '.';

const [ANNA, BORA] = ['010-1111-2222', '010-3333-4444'];
const [A, B, C] = ['manual-a', 'manual-b', 'manual-c'];

let server;
let phone;

const signedInAs = async (number) => (await openDevice(server)).signIn(number);
const starsOnServer = async (number) => (await signedInAs(number)).stars();

beforeEach(async () => {
  server = createStandIn();
  phone = await openDevice(server);
  phone.star(A, B);
  await phone.signIn(ANNA);
});

test('a 401 signs out, keeps the stars, and loses no change', async () => {
  phone.intercept = () => ({ status: 401 });
  phone.star(C);
  await phone.sync();
  expect((await phone.restart()).select(watch.selectIsSessionExpired)).toBe(true);
  expect([phone.stars(), phone.tokenVault.token]).toEqual([[A, B, C], null]);

  phone.dispatch(watch.unstarComplex(A));
  phone.intercept = null;
  await phone.signIn(ANNA);
  expect(await starsOnServer(ANNA)).toEqual([B, C]);
});

test('a second account gets only the guest’s stars, and cannot change the first’s', async () => {
  await phone.dispatch(watch.signOut());
  phone.star(C);
  await phone.signIn(BORA);
  expect(phone.stars()).toEqual([A, B, C]);
  expect(phone.select(watch.selectLeftoverStars)).toHaveLength(2);

  const removed = phone.select(watch.selectWatchItem, B);
  [A, B].forEach((id) => phone.dispatch(watch.unstarComplex(id)));
  phone.dispatch(watch.restoreStar(removed));
  await phone.sync();
  await phone.dispatch(watch.signOut());
  await phone.signIn(ANNA);
  expect([await starsOnServer(ANNA), await starsOnServer(BORA)]).toEqual([[A, B], [C]]);
});

test('a complex that both accounts star shows once, with the alerts of both', async () => {
  const other = await signedInAs(BORA);
  other.star(A);
  other.dispatch(watch.setEnabledEvents({ complexId: A, enabledEvents: [] }));
  await other.sync();
  await phone.dispatch(watch.signOut());
  await phone.signIn(BORA);
  expect(phone.stars()).toEqual([A, B]);
  expect(phone.select(watch.selectWatchItem, A).enabledEvents).toEqual(WATCH_EVENTS);
});

test('removing leftover stars from the device leaves their account’s list whole', async () => {
  await phone.dispatch(watch.signOut());
  phone.star(C);
  phone.dispatch(watch.leftoverStarsRemoved());
  expect(phone.stars()).toEqual([C]);
  expect((await phone.signIn(ANNA)).stars()).toEqual([A, B, C]);
});

test.each([
  ['list', watch.syncWatchlist, (send) => send()],
  ['401', watch.syncWatchlist, () => ({ status: 401 })],
  ['deletion', watch.deleteAccount, (send) => send()],
])('a late %s for the first account does not reach the second', async (name, call, answer) => {
  phone.intercept = async (route, send) => {
    phone.intercept = null;
    await phone.dispatch(watch.signOut());
    await phone.dispatch(watch.signIn({ phone: BORA, code: server.lastCode() }));
    return answer(send);
  };
  await phone.dispatch(call());
  await phone.sync();
  expect(phone.select(watch.selectUserId)).not.toBeNull();
  expect([phone.stars(), await starsOnServer(BORA)]).toEqual([[A, B], []]);
  expect(phone.select(watch.selectSyncStatus).problem).toBeNull();
});

test('deleting it signs out every device, and each keeps its stars', async () => {
  const tablet = await signedInAs(ANNA);
  expect(await phone.dispatch(watch.deleteAccount())).toBe(true);
  expect(await tablet.dispatch(watch.deleteAccount())).toBe(false);
  for (const device of [phone, tablet]) {
    expect([device.select(watch.selectUserId), device.tokenVault.token]).toEqual([null, null]);
    expect(device.stars()).toEqual([A, B]);
  }
  expect(await starsOnServer(ANNA)).toEqual([]);
});

test('a deleted account’s stars become a guest’s, and join the next account', async () => {
  await phone.dispatch(watch.deleteAccount());
  expect((await phone.restart()).select(watch.selectLeftoverStars)).toEqual([]);
  await phone.signIn(ANNA);
  expect(await starsOnServer(ANNA)).toEqual([A, B]);
});

test('a device that missed the deletion gives its stars to the same number, and no other', async () => {
  await (await signedInAs(ANNA)).dispatch(watch.deleteAccount());
  await phone.sync();
  await phone.signIn(BORA);
  await phone.dispatch(watch.signOut());
  await (await phone.restart()).signIn('+82 10 1111 2222');
  expect([await starsOnServer(ANNA), await starsOnServer(BORA)]).toEqual([[A, B], []]);
  expect([...phone.rows.texts.values()].join()).not.toMatch(/1111.?2222/);
});

test('nothing done after signing out changes the account, and what came before does', async () => {
  phone.isOffline = true;
  phone.star(C);
  await phone.dispatch(watch.signOut());
  phone.dispatch(watch.setEnabledEvents({ complexId: B, enabledEvents: [] }));
  [A, C].forEach((id) => phone.dispatch(watch.unstarComplex(id)));
  phone.isOffline = false;
  await phone.signIn(ANNA);
  const stars = (await signedInAs(ANNA)).select(watch.selectWatchItems);
  expect(stars).toMatchObject(
    [A, B, C].map((complexId) => ({ complexId, enabledEvents: WATCH_EVENTS })),
  );
  expect(phone.stars()).toEqual([A, B, C]);
});

test.each([
  ['signing out', () => phone.dispatch(watch.signOut())],
  ['a 401', () => ((phone.intercept = () => ({ status: 401 })), phone.sync())],
])('after %s, undoing a removal brings the stars back, and queues nothing', async (name, leave) => {
  const tablet = await signedInAs(ANNA);
  await leave();
  const before = phone.select(watch.selectWatchItems);
  phone.dispatch(requestAct({ type: 'removeLeftovers' }));
  phone.dispatch(confirmAct());
  expect(phone.stars()).toEqual([]);
  phone.dispatch(undoEnding(phone.select(selectEndings)[0].id));
  await phone.sync();
  expect((await phone.restart()).select(watch.selectWatchItems)).toEqual(before);

  tablet.dispatch(watch.unstarComplex(A));
  await tablet.sync();
  phone.intercept = null;
  await phone.signIn(ANNA);
  expect(await starsOnServer(ANNA)).toEqual([B]);
});

test('a held star is not the account’s, and is uploaded to no account', async () => {
  phone.dispatch(progressChanged({ complexId: A, status: 'won' }));
  const tablet = await signedInAs(ANNA);
  tablet.dispatch(watch.unstarComplex(A));
  await tablet.sync();
  await phone.sync();
  expect([phone.stars(), phone.select(watch.selectAccountStarCount)]).toEqual([[A, B], 1]);
  await phone.dispatch(watch.deleteAccount());
  await phone.signIn(ANNA);
  expect([phone.stars(), await starsOnServer(ANNA)]).toEqual([[A, B], [B]]);
});
