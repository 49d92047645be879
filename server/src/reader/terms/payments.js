// The payment plan: shares of the price, a split 계약금, and the days on which they are due.
import { distinct, groupedBy } from '#core';
import { squeezed } from '../document/text.js';
import { balanceDaysInProse, daysIn, dueOf } from './dueDays.js';
import { findInterimLoan } from './loan.js';
import { readPaymentTable, sum } from './paymentTable.js';

/** Rounded amounts miss their share by less than this many points. */
const NEAR = 0.05;
/** A price list of hundreds of rows may hold a misprint. */
const LEAST_AGREEING = 0.9;
/** A flat first payment is a round sum. */
const ROUND_SUM = 1_000_000;

function agreedValue(values) {
  const middle = values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
  const agreeing = values.filter((value) => Math.abs(value - middle) < NEAR);
  return agreeing.length >= values.length * LEAST_AGREEING ? middle : null;
}

const amountsOf = ({ columns, rows }, part) =>
  rows.map((amounts) => sum(part.map((column) => amounts[columns.indexOf(column)])));

/** The share that every row's amounts give these columns, if it is a whole or half percent. */
function shareByAmounts(table, part) {
  const totals = table.rows.map(sum);
  const share = agreedValue(amountsOf(table, part).map((each, row) => (100 * each) / totals[row]));
  const rounded = Math.round(share * 2) / 2;
  return share !== null && Math.abs(share - rounded) < NEAR ? rounded : null;
}

/** The percentage in a header that stands over these columns and no others. */
function printedShare({ columns }, part) {
  const own = part[0].headers.filter((header) =>
    columns.every((column) => column.headers.includes(header) === part.includes(column)),
  );
  const shares = distinct(own.flatMap(({ text }) => squeezed(text).match(/[\d.]+(?=%)/g) ?? []));
  if (shares.length) return shares.length === 1 ? Number(shares[0]) : null;
  const each = part.length > 1 ? part.map((column) => printedShare({ columns }, [column])) : [null];
  return each.includes(null) ? null : sum(each);
}

/** Null where the headers and the amounts disagree, or the share differs from home to home. */
function shareOf(table, part) {
  if (!part.length) return 0;
  const printed = printedShare(table, part);
  if (!table.rows.length) return printed;
  const share = shareByAmounts(table, part);
  return share === printed || (printed === null && table.isSumConfirmed) ? share : null;
}

/** A percentage, a flat amount, or neither for a last part that is simply the rest. */
function sizeOfPart(table, column, isLast) {
  const percent = shareOf({ ...table, isSumConfirmed: true }, [column]);
  const amounts = distinct(amountsOf(table, [column]));
  const isFlat = amounts.length === 1 && amounts[0] % ROUND_SUM === 0;
  if (isFlat && !isLast && printedShare(table, [column]) === null)
    return { percent: null, amount: amounts[0] };
  return percent !== null || isLast ? { percent, amount: null } : null;
}

function downParts(table, columns, signingDay) {
  if (columns.length === 1) return [];
  const sizes = columns.map((column, at) => sizeOfPart(table, column, at === columns.length - 1));
  const dues = columns.map((column) => dueOf(column, signingDay));
  const isUndated = (due) => !due?.day && !due?.daysAfterSigning;
  if (sizes.includes(null) || dues.slice(1).some(isUndated)) return null;
  // After a flat sum the rest is a share of the price only by chance.
  if (sizes.some(({ amount }) => amount)) sizes.at(-1).percent = null;
  // A date over the first part only repeats the contract's days.
  return sizes.map((size, at) => ({
    ...size,
    ...(at ? dues[at] : { day: null, daysAfterSigning: null }),
  }));
}

/** Every instalment with its day, or none. */
function instalments(table, columns) {
  const days = columns.map((column) => dueOf(column)?.day);
  const shares = columns.map((column) => shareOf({ ...table, isSumConfirmed: true }, [column]));
  const areEqual = distinct(shares).length === 1 && (shares[0] !== null || !table.rows.length);
  const areInOrder = days.every((day, at) => day && (!at || days[at - 1] <= day));
  if (!areInOrder || (!areEqual && shares.includes(null)))
    return { interimDays: [], interimPercents: [] };
  return { interimDays: days, interimPercents: areEqual ? [] : shares };
}

/** A balance in parts, due on different days, has no one day. The fund's loan has none of its own. */
function balanceDue(columns, signingDay) {
  const own = columns.filter(
    ({ headers }) => !/융자|기금/.test(headers.map(({ text }) => text).join()),
  );
  const dues = (own.length ? own : columns).map((column) => dueOf(column, signingDay));
  if (!dues[0] || distinct(dues.map((due) => JSON.stringify(due))).length > 1) return null;
  return { balanceDay: dues[0].day, balanceDaysAfterSigning: dues[0].daysAfterSigning };
}

/** Lower rows may print days of their own, for other homes. */
function hasOtherDays({ columns, laterTexts }) {
  const known = columns.flatMap(({ headers }) => headers.flatMap(({ text }) => daysIn(text)));
  return laterTexts.flatMap(daysIn).some((day) => !known.includes(day));
}

function planIn(table, signingDay) {
  const [down, interim, balance, deferred] = ['down', 'interim', 'balance', 'deferred'].map(
    (kind) => table.columns.filter((column) => column.kind === kind),
  );
  const shares = [down, interim, balance].map((part) => shareOf(table, part));
  if (deferred.length || shares.includes(null) || sum(shares) !== 100 || hasOtherDays(table))
    return null;
  const [parts, due] = [downParts(table, down, signingDay), balanceDue(balance, signingDay)];
  if (!parts || !due) return null;
  const [downPercent, interimPercent, balancePercent] = shares;
  return {
    ...{ downPercent, interimPercent, balancePercent, downParts: parts },
    ...instalments(table, interim),
    ...due,
  };
}

/** A price list that repeats its headers on each page is one table. */
function withRepeatsJoined(tables) {
  const headersOf = ({ columns }) =>
    squeezed(columns.map(({ headers }) => headers.map(({ text }) => text)).join('|'));
  return Array.from(groupedBy(tables, headersOf).values(), (parts) => ({
    ...parts[0],
    rows: parts.flatMap(({ rows }) => rows),
    laterTexts: parts.flatMap(({ laterTexts }) => laterTexts),
  }));
}

/** The one plan that all of the homes' tables print, or null. */
export function findPayments(nodes, signingDay) {
  const all = nodes.flatMap((node) => (node.cells && readPaymentTable(node)) || []);
  const priced = all.filter(({ rows }) => rows.length);
  const tables = withRepeatsJoined(priced.length ? priced : all);
  const plans = tables.map((table) => planIn(table, signingDay));
  if (!plans[0] || distinct(plans.map((plan) => JSON.stringify(plan))).length > 1) return null;
  const plan = { ...plans[0], hasInterimLoan: null, page: tables[0].page };
  if (plan.interimPercent) return { ...plan, hasInterimLoan: findInterimLoan(nodes) };
  const isUndated = !plan.balanceDay && !plan.balanceDaysAfterSigning;
  return isUndated
    ? { ...plan, balanceDaysAfterSigning: balanceDaysInProse(nodes, signingDay) }
    : plan;
}
