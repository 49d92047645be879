// Progress is what the user says of a starred complex. It stays on the device.
import * as v from 'valibot';
import { CountField, DayField, InstantField } from '../records/index.js';
import { findPredecessors } from '../schedule/index.js';

export const APPOINTMENT_KINDS = ['contract', 'documents', 'draw'];
export const ANSWERS = ['applied', 'notApplied', 'won', 'reserve', 'notSelected', 'signed'];

const FINISHED = ['notApplied', 'notSelected', 'signed'];
const RESULTS = ['won', 'reserve', 'notSelected', 'signed'];
const MOST_REMEMBERED_ANSWERS = 10;

const ItemIds = v.array(v.string());

const PaymentEdit = v.partial(
  v.object({
    day: v.nullable(DayField),
    amount: v.nullable(CountField),
    isPaid: v.boolean(),
    isByLoan: v.boolean(),
  }),
);

export const ProgressSchema = v.object({
  status: v.nullable(v.picklist(ANSWERS)),
  // The answers before it, oldest first.
  earlier: v.array(v.picklist(ANSWERS)),
  // The schedule items of the windows that the user applied in, unticked, or said are theirs.
  appliedItemIds: ItemIds,
  mutedItemIds: ItemIds,
  claimedItemIds: ItemIds,
  appointments: v.array(
    v.object({ id: v.string(), kind: v.picklist(APPOINTMENT_KINDS), at: InstantField }),
  ),
  // A reserve's number, and whether the win came by being allotted a unit.
  reserveNumber: v.nullable(CountField),
  isAllotted: v.boolean(),
  // A winner's kind of supply, the papers that they have, and their home.
  supply: v.nullable(v.string()),
  tickedPapers: v.array(v.string()),
  unitType: v.nullable(v.string()),
  price: v.nullable(CountField),
  // Typed where the announcement's were not read.
  percents: v.nullable(
    v.object({ downPercent: v.number(), interimPercent: v.number(), balancePercent: v.number() }),
  ),
  signedOn: v.nullable(DayField),
  // By payment id, for the planned payments and those that the user added.
  paymentEdits: v.record(v.string(), PaymentEdit),
  addedPaymentIds: v.array(v.string()),
});

/** What removing a star forgets. */
export const NO_ANSWER = {
  status: null,
  earlier: [],
  appliedItemIds: [],
  mutedItemIds: [],
  claimedItemIds: [],
  isAllotted: false,
};

export const NO_PROGRESS = {
  ...NO_ANSWER,
  appointments: [],
  reserveNumber: null,
  supply: null,
  tickedPapers: [],
  unitType: null,
  price: null,
  percents: null,
  signedOn: null,
  paymentEdits: {},
  addedPaymentIds: [],
};

/** The schedule has nothing left for the user, though a signed contract still has its payments. */
export const isFinished = (progress) => FINISHED.includes(progress?.status);

export const isGivenUp = (progress) => isFinished(progress) && progress.status !== 'signed';

export const hasResult = (progress) => RESULTS.includes(progress?.status);

export function withAnswer(progress, status) {
  if (status === progress.status) return progress;
  const earlier = [...progress.earlier, progress.status].filter(Boolean);
  const isAllotted = progress.isAllotted && status === 'signed';
  return { ...progress, status, earlier: earlier.slice(-MOST_REMEMBERED_ANSWERS), isAllotted };
}

/** Taking an answer back restores the one before it. */
export function withoutAnswer(progress) {
  const status = progress.earlier.at(-1) ?? null;
  const appliedItemIds = status ? progress.appliedItemIds : [];
  const isAllotted = progress.isAllotted && status === 'won';
  return {
    ...progress,
    status,
    earlier: progress.earlier.slice(0, -1),
    appliedItemIds,
    isAllotted,
  };
}

/** A correction can add an audience to an unticked window. That window then alerts again. */
export const isMuted = (segment, progress) =>
  progress?.mutedItemIds?.length > 0 &&
  segment.items.every(({ id }) => progress.mutedItemIds.includes(id));

export const isClaimed = (segment, progress) =>
  segment.items.some(({ id }) => progress?.claimedItemIds?.includes(id));

export const hasAppliedIn = (segment, progress) =>
  segment.items.some(({ id }) => progress?.appliedItemIds?.includes(id));

/** `itemIds` with the segment's own put in, or taken out. */
export function withSegment(itemIds, segment, isIn) {
  const own = segment.items.map(({ id }) => id);
  return [...itemIds.filter((id) => !own.includes(id)), ...(isIn ? own : [])];
}

/**
 * The user's windows after a correction, which can rename items. A window that takes in one that
 * was still ticked is ticked, since it may now be the user's.
 */
export function followCorrection(progress, oldItems, newItems) {
  const predecessors = findPredecessors(oldItems, newItems);
  const follow = (itemIds, quantifier) =>
    newItems
      .filter((item) => {
        const olds = predecessors.get(item);
        return olds.length > 0 && olds[quantifier](({ id }) => itemIds.includes(id));
      })
      .map(({ id }) => id);
  return {
    appliedItemIds: follow(progress.appliedItemIds, 'some'),
    mutedItemIds: follow(progress.mutedItemIds, 'every'),
    claimedItemIds: follow(progress.claimedItemIds, 'some'),
  };
}
