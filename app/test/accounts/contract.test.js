import { makeWatchItem } from '@aptcal/core/testing';
import { createAccountApi } from '../../src/services/account/accountApi';
import { userIdIn } from '../../src/store/watch/token';
import { backendAnswering } from '../testStore';
import { newNumber } from './device';
import { startRealRoutes } from './realRoutes';
import { createStandIn } from './standIn';

const STAR = makeWatchItem('manual-a', { source: 'web' });

describe.each([
  ['the stand-in', createStandIn],
  ['the real routes', startRealRoutes],
])('%s', (name, start) => {
  let server;
  let backend;
  let api;
  beforeAll(async () => {
    server = await start();
    backend = backendAnswering(server.routes);
    api = createAccountApi(backend);
  });
  afterAll(() => server.stop?.());

  async function signIn(phone = newNumber()) {
    await api.requestCode(phone);
    const { data } = await backend.post('/auth/verify', { phone, code: server.lastCode() });
    return { ...data, deviceId: 'phone' };
  }
  const save = async (caller, items) =>
    api.replaceList(caller, { ...(await api.readList(caller)), items, outboxNumber: 4 });
  const expectRefusal = (call, status, error) =>
    expect(call).rejects.toMatchObject({ status, body: { error, message: expect.any(String) } });

  test('a code gives a token that holds the user id, the same each time', async () => {
    const { token, userId } = await signIn('010-9876-5432');
    expect(userIdIn(token)).toBe(userId);
    expect((await signIn('+82 10 9876 5432')).userId).toBe(userId);
  });

  test('a bad number and a wrong code are refused', async () => {
    await expectRefusal(api.requestCode('02-2345-6789'), 400, 'invalid_request');
    const phone = newNumber();
    expect(await api.requestCode(phone)).toEqual({ resendAfterSeconds: 60, isOnConsole: false });
    const wrong = server.lastCode() === '000000' ? '000001' : '000000';
    await expectRefusal(api.verifyCode(phone, wrong), 400, 'wrong_code');
  });

  test('a saved list comes back to its user alone, with each device’s outbox number', async () => {
    const caller = await signIn();
    const saved = await save(caller, [STAR]);
    expect(saved).toMatchObject({ items: [{ ...STAR, userId: caller.userId }], applied: 4 });
    expect(await api.readList(caller)).toEqual(saved);
    expect(await api.readList({ ...caller, deviceId: 'tablet' })).toEqual({ ...saved, applied: 0 });
    expect(await api.readList(await signIn())).toMatchObject({ items: [], applied: 0 });
  });

  test('a write with no ETag, a stale one or a bad star changes nothing', async () => {
    const caller = await signIn();
    const { etag } = await api.readList(caller);
    const saved = await save(caller, [STAR]);
    const emptying = { items: [], outboxNumber: 5 };
    await expectRefusal(api.replaceList(caller, emptying), 428, 'if_match_required');
    await expectRefusal(api.replaceList(caller, { ...emptying, etag }), 412, 'list_changed');
    await expectRefusal(save(caller, [{ ...STAR, source: 'fax' }]), 400, 'invalid_request');
    expect(await api.readList(caller)).toEqual(saved);
  });

  test('a list that has not changed is not sent again', async () => {
    const caller = await signIn();
    const saved = await save(caller, [STAR]);
    const headers = { Authorization: `Bearer ${caller.token}`, 'If-None-Match': saved.etag };
    expect((await backend.get('/watch', { headers })).status).toBe(304);
  });

  test('a list that was saved as sent is not sent back, and is the same as a fresh read', async () => {
    const caller = await signIn();
    const statuses = [];
    const spy = backend.interceptors.response.use((reply) => (statuses.push(reply.status), reply));
    const saved = await save(caller, [{ ...STAR, userId: caller.userId }]);
    expect(await api.readList(caller)).toEqual(saved);
    expect(await createAccountApi(backend).readList(caller)).toEqual(saved);
    backend.interceptors.response.eject(spy);
    expect(statuses).toEqual([200, 204, 304, 200]);
  });

  test('signing out ends that token alone', async () => {
    const phone = newNumber();
    const [caller, other] = [await signIn(phone), await signIn(phone)];
    await api.signOut(caller.token);
    await expectRefusal(api.readList(caller), 401, 'not_signed_in');
    await expectRefusal(api.signOut(caller.token), 401, 'not_signed_in');
    expect((await api.readList(other)).items).toEqual([]);
  });

  test('an altered token and a deleted account’s get 401', async () => {
    const phone = newNumber();
    const caller = await signIn(phone);
    await save(caller, [STAR]);
    await expectRefusal(api.readList({ token: `${caller.token}x` }), 401, 'not_signed_in');
    await api.deleteAccount(caller.token);
    expect((await api.readList(await signIn(phone))).items).toEqual([]);
    await expectRefusal(api.readList(caller), 401, 'not_signed_in');
  });
});
