/** Gives a failure of the keychain a `kind`, as the backend's have. */
export function keychainFailure(cause) {
  throw Object.assign(new Error('The keychain cannot be used.', { cause }), { kind: 'keychain' });
}

/** `network`, `keychain` or `server`. An error with no `kind` is a fault, and is thrown on. */
export function classifyFailure(error) {
  if (!error.kind) throw error;
  return ['network', 'keychain'].includes(error.kind) ? error.kind : 'server';
}
