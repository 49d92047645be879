// The payment plan: shares of the price, a split 계약금, and the days on which they are due.
import { distinct, groupedBy } from '#core';
import { squeezed } from '../document/text.js';
import { balanceDaysInProse, daysIn, dueOf } from './dueDays.js';
import { findInterimLoan } from './loan.js';
import { findSharesInProse } from './paymentSentence.js';
import { readPaymentTable, sum } from './paymentTable.js';

/** Rounded amounts miss their share by less than this many points. */
const NEAR = 0.05;
/** Beside a printed share, amounts cut to round sums may miss it by this many. */
const NEAR_PRINTED = 0.3;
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

function sharesByRow(table, part) {
  const totals = table.rows.map(sum);
  return amountsOf(table, part).map((each, row) => (100 * each) / totals[row]);
}

/** The share that every row's amounts give these columns, if it is a whole or half percent. */
function shareByAmounts(table, part) {
  const share = agreedValue(sharesByRow(table, part));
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
  const isNear = (each) => Math.abs(each - printed) < NEAR_PRINTED;
  if (printed !== null && sharesByRow(table, part).every(isNear)) return printed;
  const share = shareByAmounts(table, part);
  return share === printed || (printed === null && table.isSumConfirmed) ? share : null;
}

/** `1차(1,000만원)`, over a column with no amounts. */
const amountsInHeaders = ({ headers }) =>
  Array.from(
    squeezed(headers.map(({ text }) => text).join('|')).matchAll(/(\d[\d,]*)(천|백)?만원/g),
    ([, digits, unit]) => digits.replaceAll(',', '') * ({ 천: 1e7, 백: 1e6 }[unit] ?? 1e4),
  );

/** A percentage or a flat amount. Neither for the rest, or for flat amounts that differ by home. */
function sizeOfPart(table, column, isLast) {
  const percent = shareOf({ ...table, isSumConfirmed: true }, [column]);
  const amounts = distinct(
    table.rows.length ? amountsOf(table, [column]) : amountsInHeaders(column),
  );
  const areRound = amounts.length > 0 && amounts.every((amount) => amount % ROUND_SUM === 0);
  const isFlat = areRound && !isLast && printedShare(table, [column]) === null;
  if (isFlat && amounts.length === 1) return { percent: null, amount: amounts[0] };
  return percent !== null || isLast || isFlat ? { percent, amount: null } : null;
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
  const amounts = columns.map((column) => String(amountsOf(table, [column])));
  const areEqual =
    distinct(shares).length === 1 && (shares[0] !== null || distinct(amounts).length === 1);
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

function agreedPlan(tables, signingDay) {
  const plans = withRepeatsJoined(tables).map((table) => planIn(table, signingDay));
  const isAgreed = plans[0] && distinct(plans.map((plan) => JSON.stringify(plan))).length === 1;
  return isAgreed ? { ...plans[0], page: tables[0].page } : null;
}

/** The price list's plan, or that of a table of due days which only adds the instalments' to it. */
function planInTables(tables, signingDay) {
  const [priced, unpriced] = [true, false].map((hasRows) =>
    tables.filter(({ rows }) => rows.length > 0 === hasRows),
  );
  const [listed, dated] = [priced, unpriced].map((each) => agreedPlan(each, signingDay));
  if (!priced.length) return dated;
  const isSame = (share) => listed[share] === dated[share];
  const addsDays =
    listed?.interimDays.length === 0 &&
    dated?.interimDays.length > 0 &&
    ['downPercent', 'interimPercent'].every(isSame);
  return addsDays
    ? { ...dated, downParts: listed.downParts.length ? listed.downParts : dated.downParts }
    : listed;
}

function planInProse(nodes) {
  const shares = findSharesInProse(nodes);
  const undated = { interimDays: [], interimPercents: [], balanceDay: null };
  return shares && { ...shares, downParts: [], ...undated, balanceDaysAfterSigning: null };
}

/** The one plan that all of the homes' tables print, or with no such table a sentence. */
export function findPayments(nodes, signingDay) {
  const tables = nodes.flatMap((node) => (node.cells && readPaymentTable(node)) || []);
  const printed = tables.length ? planInTables(tables, signingDay) : planInProse(nodes);
  if (!printed) return null;
  const plan = { ...printed, hasInterimLoan: null };
  if (plan.interimPercent) return { ...plan, hasInterimLoan: findInterimLoan(nodes) };
  const isUndated = !plan.balanceDay && !plan.balanceDaysAfterSigning;
  return isUndated
    ? { ...plan, balanceDaysAfterSigning: balanceDaysInProse(nodes, signingDay) }
    : plan;
}
