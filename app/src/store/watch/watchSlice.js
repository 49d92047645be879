import {
  CountField,
  OutboxSchema,
  RandomIdField,
  WatchItemSchema,
  applyWatchChange,
  changesToBringBack,
  isAlike,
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
  // The account that signed in last.
  owner: v.nullable(RandomIdField),
  // `expired` is a sign-out that the user did not ask for. Unlike `none`, it goes on queueing.
  session: v.picklist(['none', 'active', 'expired']),
  deviceId: v.nullable(RandomIdField),
  // By user id, so that an account's changes wait for it while another is signed in.
  outboxes: v.record(v.string(), OutboxSchema),
  // By user id, a mark of the number that it signed in with.
  numberMarks: v.optional(v.record(v.string(), CountField), () => ({})),
  // By user id, the mark of the last restore from a backup that this device has made up for.
  restoreMarks: v.optional(v.record(v.string(), v.string()), () => ({})),
  ...LOSS_FIELDS,
});

export const STORED_WATCH = {
  schema: WatchSchema,
  replayed: true,
  migrations: [(watch) => ({ ...watch, held: [], losses: {} })],
};

const enqueue = (watch, change) =>
  (watch.outboxes[watch.owner] ??= []).push({ number: null, change });

/** Keeps the identity of whatever is unchanged, so that a sync with no news redraws nothing. */
function setItems(watch, items) {
  const before = original(watch).items;
  const byId = new Map(before.map((item) => [item.id, item]));
  const after = items.map((item) => (isAlike(item, byId.get(item.id)) ? byId.get(item.id) : item));
  const isSame = after.length === before.length && after.every((item, at) => item === before[at]);
  if (!isSame) watch.items = after;
}

function applyEdit(watch, edit) {
  const { items, owner, session, held } = original(watch);
  const isAdopted = edit.type === 'star' && !edit.item.userId && session === 'active';
  const change = isAdopted ? { ...edit, item: { ...edit.item, userId: owner } } : edit;
  const isHeld = change.type !== 'star' && held.some((star) => isSameStar(star, change.item));
  if (isHeld) watch.held = applyWatchChange(held, change);
  // What the user does here settles what another device did.
  delete watch.losses[change.item.complexId];
  const touched =
    change.type === 'star' ? [change.item] : items.filter((item) => isSameStar(item, change.item));
  if (session !== 'none' && touched.some(({ userId }) => userId === owner)) enqueue(watch, change);
  setItems(watch, applyWatchChange(items, change));
}

/** An account that is gone leaves its stars to a guest. Returns the stars, for `setItems`. */
function forgetAccount(watch, items, userId) {
  const released = (star) => (star.userId === userId ? { ...star, userId: null } : star);
  delete watch.outboxes[userId];
  delete watch.numberMarks[userId];
  delete watch.restoreMarks[userId];
  for (const loss of Object.values(watch.losses)) loss.star = released(loss.star);
  return items.map(released);
}

const isSignedInAs = ({ owner, session }, userId) => session === 'active' && owner === userId;

export const watchSlice = createSlice({
  name: 'watch',
  initialState: {
    items: [],
    owner: null,
    session: 'none',
    deviceId: null,
    outboxes: {},
    numberMarks: {},
    restoreMarks: {},
    held: [],
    losses: {},
    // Never stored: the leftover stars that were removed here, for their undo.
    takenOff: [],
  },
  reducers: {
    starsEdited: (watch, { payload: change }) => applyEdit(watch, change),

    signedIn: {
      prepare: (account) => ({ payload: { ...account, deviceId: nanoid() } }),
      reducer(watch, { payload: { userId, numberMark, deviceId } }) {
        const { items, numberMarks } = original(watch);
        // A number gets a new account only once its last was deleted, perhaps on another device.
        const deleted = Object.keys(numberMarks).find(
          (id) => id !== userId && numberMarks[id] === numberMark,
        );
        const stars = deleted ? forgetAccount(watch, items, deleted) : items;
        watch.numberMarks[userId] = numberMark;
        Object.assign(watch, { owner: userId, session: 'active' });
        watch.deviceId ??= deviceId;
        const adopt = (guestStar) => {
          const item = { ...guestStar, userId };
          enqueue(watch, { type: 'star', item });
          return item;
        };
        setItems(
          watch,
          stars.map((item) => (item.userId ? item : adopt(item))),
        );
      },
    },
    signedOut: (watch) => ({ ...watch, session: 'none' }),
    sessionExpired(watch, { payload: userId }) {
      if (isSignedInAs(watch, userId)) watch.session = 'expired';
    },
    accountDeleted(watch, { payload: userId }) {
      setItems(watch, forgetAccount(watch, original(watch).items, userId));
      if (watch.owner === userId) Object.assign(watch, { owner: null, session: 'none' });
    },

    /** The owner's list as the server has it, and the highest outbox number that it includes. */
    listArrived(watch, { payload: { userId: owner, items, applied, restoreMark, atStakeIds } }) {
      if (!isSignedInAs(watch, owner)) return;
      const { outboxes, items: before } = original(watch);
      const own = before.filter(({ userId }) => userId === owner);
      const outbox = outboxAfter(outboxes[owner] ?? [], applied);
      if (restoreMark && restoreMark !== watch.restoreMarks[owner]) {
        watch.restoreMarks[owner] = restoreMark;
        outbox.push(...changesToBringBack(own, replayOutbox(items, outbox)));
      }
      if (outbox.length) watch.outboxes[owner] = numberOutbox(outbox, applied);
      else delete watch.outboxes[owner];
      const others = before.filter(({ userId }) => userId !== owner);
      const after = replayOutbox(items, outbox);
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
      const { items, held } = original(watch);
      const isLeftover = ({ userId }) => userId && !isSignedInAs(watch, userId);
      // Where a complex also has a star that stays, both stars' alerts show as that one's.
      const staying = items.filter((item) => !isLeftover(item)).map(({ complexId }) => complexId);
      const takenOff = items.filter(({ complexId }) => !staying.includes(complexId));
      const isKept = (star) => !takenOff.some((gone) => isSameStar(gone, star));
      Object.assign(watch, { takenOff, held: held.filter(isKept) });
      for (const { complexId } of takenOff) delete watch.losses[complexId];
      setItems(
        watch,
        items.filter((item) => !takenOff.includes(item)),
      );
    },
    /** Their accounts never heard that they had gone, so nothing is queued. */
    leftoverStarsRestored(watch, { payload: stars }) {
      const { items, takenOff = [] } = original(watch);
      const isMissing = (star) =>
        !items.some((item) => item.userId === star.userId && isSameStar(item, star));
      watch.takenOff = takenOff.filter((star) => !stars.includes(star));
      setItems(watch, [...items, ...stars.filter(isMissing)]);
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
  leftoverStarsRestored,
} = watchSlice.actions;
