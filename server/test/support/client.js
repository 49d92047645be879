// An HTTP client for the tests that kill servers.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { makeWatchItem } from '../../../core/testing/index.js';
import { eventually } from './server.js';

const MOST_WRITES = 200;

export const getJson = async ({ url }, route) => (await fetch(url + route)).json();

export const fetchEtag = async ({ url }, route) =>
  (await fetch(url + route, { method: 'HEAD' })).headers.get('etag');

const sendJson = (method, address, body, headers) =>
  fetch(address, {
    method,
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...headers },
  });

export const askForCode = ({ url }, phone) => sendJson('POST', `${url}/auth/code`, { phone });

export const tryCode = ({ url }, phone, code) =>
  sendJson('POST', `${url}/auth/verify`, { phone, code });

/** Resolves to the code that a server on sample data prints. */
export async function receiveCode(server, phone) {
  const printedBefore = server.output().length;
  assert.equal((await askForCode(server, phone)).status, 200);
  const [, code] = await eventually(() =>
    server
      .output()
      .slice(printedBefore)
      .match(/code: (\d{6})/),
  );
  return code;
}

/** Resolves to the headers of a signed-in request. */
export async function signIn(server, phone, verifier = server) {
  const { token } = await (await tryCode(verifier, phone, await receiveCode(server, phone))).json();
  return { authorization: `Bearer ${token}` };
}

export const starsUpTo = (count) =>
  Array.from({ length: count }, (_, index) => makeWatchItem(`lh-${index}`));

export async function readStars({ url }, headers) {
  const response = await fetch(`${url}/watch`, { headers });
  assert.equal(response.status, 200);
  const stars = (await response.json()).map((star) => ({ ...star, userId: null }));
  return { stars, etag: response.headers.get('etag') };
}

export const putStars = ({ url }, headers, stars, etag) =>
  sendJson('PUT', `${url}/watch`, stars, { ...headers, 'if-match': etag });

/** Adds one star after another until the server is gone. `acknowledged` counts its 200s. */
export function keepStarring(server, headers, pauseMs = 0) {
  const writer = { headers, acknowledged: 0 };
  async function write() {
    let { etag } = await readStars(server, headers);
    while (writer.acknowledged < MOST_WRITES) {
      const stars = starsUpTo(writer.acknowledged + 1);
      const response = await putStars(server, headers, stars, etag).catch(() => null);
      if (!response) return;
      assert.equal(response.status, 200);
      writer.acknowledged += 1;
      etag = response.headers.get('etag');
      if (pauseMs) await sleep(pauseMs);
    }
  }
  writer.ended = write();
  return writer;
}

/** Kills the server while several users are writing, and then asks `survivor()` for their lists. */
export async function assertKillLosesNoWrite(server, survivor) {
  const users = [];
  for (const digit of '1234') users.push(await signIn(server, `010-5555-000${digit}`));
  const writers = users.map((headers) => keepStarring(server, headers));
  await eventually(() => writers.every(({ acknowledged }) => acknowledged >= 10));
  await server.kill();
  await Promise.all(writers.map(({ ended }) => ended));

  const next = await survivor();
  for (const { headers, acknowledged } of writers) {
    const { stars } = await readStars(next, headers);
    // The write in flight may have been saved too, but only whole.
    assert.deepEqual(
      stars,
      starsUpTo(stars.length > acknowledged ? acknowledged + 1 : acknowledged),
    );
  }
}
