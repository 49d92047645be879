// Preloaded as `shiftClock.js?ms=<number>`, it moves the clock of a process by that much.
import { subscribe } from 'node:diagnostics_channel';

const shift = Number(new URL(import.meta.url).searchParams.get('ms'));
const realNow = Date.now;

Date.now = () => realNow() + shift;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, subclass) =>
    Reflect.construct(RealDate, args.length ? args : [Date.now()], subclass),
});

// Node dates its replies by the real clock, and the app compares that date with its own.
subscribe('http.server.request.start', ({ response }) =>
  response.setHeader('date', new Date().toUTCString()),
);
