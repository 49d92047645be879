import { hash } from 'node:crypto';
import { at } from '@aptcal/core/testing';
// In the app these arrive with the navigator's screens.
import '../src/i18n/later';
import { createServices } from '../src/services';
import { createBackend } from '../src/services/backend';
import { createStore } from '../src/store/createStore';

/** Stands in for the device's rows or files. It outlives a store, as they outlive the app. */
export function memoryStorage(saved = []) {
  const texts = new Map(saved);
  return {
    texts,
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
  };
}

export function memoryKeychain() {
  const keychain = {
    token: null,
    read: async () => keychain.token,
    write: async (token) => void (keychain.token = token),
    clear: async () => void (keychain.token = null),
  };
  return keychain;
}

/**
 * The real axios client, answered by `routes`: `{'GET /path': (request) => ({status, data,
 * headers})}`. A route that is missing or throws is a network failure.
 */
export function backendAnswering(routes) {
  const backend = createBackend('http://backend.test');
  backend.defaults.adapter = async (config) => {
    const reply = await routes[`${config.method.toUpperCase()} ${config.url}`](config);
    const response = { status: 200, headers: {}, config, ...reply };
    if (config.validateStatus(response.status)) return response;
    throw Object.assign(new Error('Refused'), { response });
  };
  return backend;
}

/** The content routes over `listings`, an array that a test may change between calls. */
export function contentRoutes(listings) {
  const route = (toRecords) => (request) => {
    const ids = request.params?.complexId?.split(',');
    const isAsked = ({ complex }) =>
      [complex.id, ...complex.aliases].some((id) => ids.includes(id));
    const data = (ids ? listings.filter(isAsked) : listings).flatMap(toRecords);
    const etag = hash('sha1', JSON.stringify(data));
    const isKnown = request.headers['If-None-Match'] === etag;
    return isKnown ? { status: 304, headers: { etag } } : { data, headers: { etag } };
  };
  return {
    'GET /complexes': route(({ complex }) => complex),
    'GET /schedule': route(({ items }) => items),
    'GET /terms': route(({ terms }) => terms ?? []),
  };
}

/** The real store on in-memory storage. Pass the same `rows` and `files` again for a restart. */
export async function openTestStore({ routes = {}, ...overrides } = {}) {
  const services = {
    ...createServices(backendAnswering(routes)),
    now: () => at('2027-01-06 12:00'),
    whenDrawn: async () => {},
    rows: memoryStorage(),
    files: memoryStorage(),
    tokenVault: memoryKeychain(),
    signOutVault: memoryKeychain(),
    ...overrides,
  };
  return { store: await createStore(services), services };
}
