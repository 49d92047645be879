// The parts of the web's script that the calendar does not need.
const parts = [];

/** Returns `{module, load()}`. `module` is there once `load()` has resolved. */
export function deferCode(importModule) {
  const part = { load: async () => void (part.module = await importModule()) };
  parts.push(part);
  return part;
}

/** Ahead of need, so that no tap waits. A failure is shown when the part is needed. */
export const loadLaterCode = () => Promise.allSettled(parts.map((part) => part.load()));

/**
 * The only sure retry: a browser may remember a failed import, and an upgraded server no longer has
 * the file. It rejects while the server is away, since a reload would then stop the page's alerts.
 */
export async function reloadPage() {
  const { ok } = await fetch('/', { method: 'HEAD' });
  if (!ok) throw new Error('The server is away.');
  globalThis.location.reload();
}
