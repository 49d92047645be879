import {
  OutboxSchema,
  RandomIdField,
  WatchItemSchema,
  applyWatchChange,
  isSameStar,
  numberOutbox,
  outboxAfter,
  replayOutbox,
  tolerant,
} from '@aptcal/core';
import { createSlice, original } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { complexMerged } from '../events';
import { LOSS_FIELDS, recordLosses } from './losses';

const WatchSchema = v.object({
  // Every star on the device, with its changes applied. `userId` says whose it is.
  items: v.array(tolerant(WatchItemSchema)),
  // The account that signed in last. Changes to its stars are queued even while it is signed out.
  owner: v.nullable(RandomIdField),
  // `expired` is a sign-out that the user did not ask for.
  session: v.picklist(['none', 'active', 'expired']),
  deviceId: v.nullable(RandomIdField),
  // By user id, so that an account's changes wait for it while another is signed in.
  outboxes: v.record(v.string(), OutboxSchema),
  ...LOSS_FIELDS,
});

export const STORED_WATCH = {
  schema: WatchSchema,
  migrations: [(watch) => ({ ...watch, held: [], losses: {} })],
};

const enqueue = (watch, change) =>
  (watch.outboxes[watch.owner] ??= []).push({ number: null, change });

const isAlike = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** Keeps the identity of whatever is unchanged, so that a sync with no news redraws nothing. */
function setItems(watch, items) {
  const before = original(watch).items;
  const byId = new Map(before.map((item) => [item.id, item]));
  const after = items.map((item) => (isAlike(item, byId.get(item.id)) ? byId.get(item.id) : item));
  const isSame = after.length === before.length && after.every((item, at) => item === before[at]);
  if (!isSame) watch.items = after;
}

function applyEdit(watch, change) {
  const { items, owner, held } = original(watch);
  const isHeld = change.type !== 'star' && held.some((star) => isSameStar(star, change.item));
  if (isHeld) watch.held = applyWatchChange(held, change);
  // What the user does here settles what another device did.
  delete watch.losses[change.item.complexId];
  const touched =
    change.type === 'star' ? [change.item] : items.filter((item) => isSameStar(item, change.item));
  if (owner && touched.some(({ userId }) => userId === owner)) enqueue(watch, change);
  setItems(watch, applyWatchChange(items, change));
}

export const watchSlice = createSlice({
  name: 'watch',
  initialState: {
    items: [],
    owner: null,
    session: 'none',
    deviceId: null,
    outboxes: {},
    held: [],
    losses: {},
  },
  reducers: {
    starsEdited: (watch, { payload: change }) => applyEdit(watch, change),

    signedIn: {
      prepare: (userId) => ({ payload: { userId, deviceId: nanoid() } }),
      reducer(watch, { payload: { userId, deviceId } }) {
        Object.assign(watch, { owner: userId, session: 'active' });
        watch.deviceId ??= deviceId;
        const adopt = (guestStar) => {
          const item = { ...guestStar, userId };
          enqueue(watch, { type: 'star', item });
          return item;
        };
        setItems(
          watch,
          original(watch).items.map((item) => (item.userId ? item : adopt(item))),
        );
      },
    },
    signedOut: (watch) => ({ ...watch, session: 'none' }),
    sessionExpired: (watch) => ({ ...watch, session: 'expired' }),
    accountDeleted(watch, { payload: userId }) {
      delete watch.outboxes[userId];
      if (watch.owner === userId) Object.assign(watch, { owner: null, session: 'none' });
    },

    /** The owner's list as the server has it, and the highest outbox number that it includes. */
    listArrived(watch, { payload: { items, applied, atStakeIds } }) {
      const { owner, outboxes, items: before } = original(watch);
      const outbox = outboxAfter(outboxes[owner] ?? [], applied);
      if (outbox.length) watch.outboxes[owner] = numberOutbox(outbox, applied);
      else delete watch.outboxes[owner];
      const others = before.filter(({ userId }) => userId !== owner);
      const after = replayOutbox(items, outbox);
      const own = before.filter(({ userId }) => userId === owner);
      recordLosses(watch, own, after, atStakeIds);
      setItems(watch, [...after, ...others]);
    },

    lossSettled(watch, { payload: complexId }) {
      delete watch.losses[complexId];
    },
    /** The undo's share of `held` and `losses` for one complex. */
    heldStarRestored(watch, { payload: { complexId, held, loss } }) {
      const others = watch.held.filter((star) => star.complexId !== complexId);
      if (held || others.length < watch.held.length) watch.held = held ? [...others, held] : others;
      if (loss) watch.losses[complexId] = loss;
    },

    /** Takes them off this device only: their accounts keep them, and their queued changes. */
    leftoverStarsRemoved(watch) {
      const { items, owner, session } = original(watch);
      const isKept = ({ userId }) => !userId || (userId === owner && session === 'active');
      setItems(watch, items.filter(isKept));
    },
  },
  extraReducers: (builder) =>
    builder.addCase(complexMerged, (watch, { payload: { from, to } }) => {
      const star = [...watch.items, ...watch.held].find(({ complexId }) => complexId === from);
      if (star) applyEdit(watch, { type: 'move', item: { id: star.id, complexId: from }, to });
    }),
});

export const {
  starsEdited,
  signedIn,
  signedOut,
  sessionExpired,
  accountDeleted,
  listArrived,
  lossSettled,
  heldStarRestored,
  leftoverStarsRemoved,
} = watchSlice.actions;
