// A home's price as the payments that buy it. Days are the printed ones, never moved for a day off.
import BigNumber from 'bignumber.js';
import { addDays } from '../time/index.js';

const share = (price, percent) =>
  new BigNumber(price).times(percent).dividedToIntegerBy(100).toNumber();

const sum = (numbers) => BigNumber.sum(0, ...numbers).toNumber();

export const firstContractDay = ({ segments }) =>
  segments.find(({ task }) => task === 'sign')?.firstDay ?? null;

/** Nobody signs before the first stage, or after both today and the last. Such a day is a slip. */
export const isSigningDay = ({ days }, day, today) =>
  day >= (days?.from ?? '') && (day <= today || day <= (days?.to ?? ''));

/** What a unit type is paid for with: its price, or a rental's deposit. */
export const typePrice = (unitType) => unitType?.price ?? unitType?.deposit ?? null;

/** The contract's real price if the user typed it, and otherwise that of the type that they named. */
export const ownPrice = (terms, progress) =>
  progress?.price ?? typePrice(terms?.unitTypes.find(({ name }) => name === progress?.unitType));

/** A day printed as "within N days of signing" counts from the user's own day, or else the first. */
const dated = ({ day = null, daysAfterSigning = null }, signingDay) => ({
  day:
    day ?? (daysAfterSigning !== null && signingDay ? addDays(signingDay, daysAfterSigning) : null),
  daysAfterSigning: day ? null : daysAfterSigning,
});

function downParts({ downPercent, downParts: parts = [] }, price, signingDay) {
  const split = parts.length ? parts : [{ percent: downPercent }];
  let left = price === null ? null : share(price, downPercent);
  return split.map((part, index) => {
    const isLast = index === split.length - 1;
    const printed =
      part.amount ?? (price !== null && part.percent ? share(price, part.percent) : null);
    // A part that differs by home has no known amount, and so neither has the rest.
    const unsplit = printed === null && !isLast ? left : null;
    if (unsplit !== null) left = null;
    const amount = left === null ? printed : isLast ? left : Math.min(printed, left);
    if (left !== null) left -= amount;
    const timing = dated(part, signingDay);
    return {
      id: `down-${index + 1}`,
      kind: 'down',
      number: split.length > 1 ? index + 1 : null,
      percent: part.percent ?? null,
      amount,
      ...(unsplit !== null && { atMost: unsplit }),
      ...timing,
      // It is transferred before signing, so the contract's own deadline covers it.
      isOnSigning: index === 0 || (!timing.day && timing.daysAfterSigning === null),
    };
  });
}

function instalments({ interimPercent, interimDays = [], interimPercents = [] }, price) {
  if (!interimPercent) return [];
  const days = interimDays.length ? interimDays : [null];
  return days.map((day, index) => {
    const percent = interimPercents[index] ?? new BigNumber(interimPercent).div(days.length);
    return {
      id: `interim-${index + 1}`,
      kind: 'interim',
      number: days.length > 1 ? index + 1 : null,
      percent: new BigNumber(percent).decimalPlaces(1).toNumber(),
      amount: price === null ? null : share(price, percent),
      day,
    };
  });
}

function plannedPayments(plan, price, signingDay) {
  const parts = [...downParts(plan, price, signingDay), ...instalments(plan, price)];
  if (plan.balancePercent) {
    const timing = { day: plan.balanceDay, daysAfterSigning: plan.balanceDaysAfterSigning };
    const percent = plan.balancePercent;
    parts.push({
      id: 'balance',
      kind: 'balance',
      percent,
      amount: null,
      ...dated(timing, signingDay),
    });
  }
  // The last takes what rounding has left, so that the parts add up to the price exactly.
  const later = parts.filter(({ kind }) => kind !== 'down');
  if (price !== null && later.length > 0) {
    const earlier = later.slice(0, -1).map((part) => part.amount);
    later.at(-1).amount = price - sum([share(price, plan.downPercent), ...earlier]);
  }
  return parts;
}

const UNTOUCHED = {
  number: null,
  percent: null,
  daysAfterSigning: null,
  isOnSigning: false,
  isPaid: false,
  isByLoan: false,
};

/** The announcement's percentages, or else the user's. Null where there are neither: none is made up. */
export const paymentTerms = (terms, progress) => terms?.payments ?? progress?.percents ?? null;

/**
 * The payments in order, with the user's corrections and additions, as `{id, kind, number, percent,
 * amount, day, daysAfterSigning, isOnSigning, isPaid, isByLoan}`. `kind` is `down`, `interim`,
 * `balance` or `added`. An unknown amount or day is null. The first part of a 계약금 whose split is
 * unknown has `atMost`, which is all that is left of it.
 */
export function listPayments(timeline, { terms, progress }, price = ownPrice(terms, progress)) {
  const plan = paymentTerms(terms, progress);
  const signingDay = progress?.signedOn ?? firstContractDay(timeline);
  const planned = plan ? plannedPayments(plan, price, signingDay) : [];
  const added = (progress?.addedPaymentIds ?? []).map((id) => ({
    id,
    kind: 'added',
    amount: null,
  }));
  const payments = [...planned, ...added].map((payment) => ({
    day: null,
    ...UNTOUCHED,
    ...payment,
    ...progress?.paymentEdits?.[payment.id],
  }));
  // An undated one keeps its place after the one before it, and an undated balance comes last.
  let lastDay = '';
  const orderDay = ({ kind, day, isOnSigning }) =>
    isOnSigning ? '' : (lastDay = day ?? (kind === 'balance' ? '9999' : lastDay));
  return payments
    .map((payment) => [orderDay(payment), payment])
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([, payment]) => payment);
}

export const isSettled = ({ isPaid, isByLoan }) => isPaid || isByLoan;

/** Its day has passed, and the user has not ticked it off. */
export const isOverdue = (payment, today) =>
  !isSettled(payment) && payment.day !== null && payment.day < today;

/** The first payment that `cash` no longer covers, as `{payment, shortBy}`, or null. */
export function findShortfall(payments, cash) {
  let left = new BigNumber(cash);
  for (const payment of payments.filter((one) => !isSettled(one))) {
    left = left.minus(payment.amount ?? payment.atMost ?? 0);
    if (left.isNegative()) return { payment, shortBy: left.negated().toNumber() };
  }
  return null;
}

/** Typed percentages as `{percents}`, or `{error}`: `badPercent` or `notWhole`. */
export function readPercents(texts) {
  const numbers = texts.map((text) => text.normalize('NFKC').replace(/[%\s]/g, '') || '0');
  if (!numbers.every((number) => /^\d{1,3}(\.\d{1,2})?$/.test(number)))
    return { error: 'badPercent' };
  if (sum(numbers) !== 100) return { error: 'notWhole' };
  const [downPercent, interimPercent, balancePercent] = numbers.map(Number);
  return { percents: { downPercent, interimPercent, balancePercent } };
}
