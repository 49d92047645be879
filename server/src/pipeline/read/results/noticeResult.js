import { groupedBy } from '#core';
import { sumKnown, cleanText } from '../facts/cells.js';

const AUDIENCE_ORDER = [null, 'local', 'gyeonggi', 'other'];

const isFirstRound = (supplyType) => supplyType === 'priority1' || supplyType === 'general';

const sortKey = ({ type, supplyType, audience }) =>
  `${type} ${isFirstRound(supplyType) ? 0 : 1} ${supplyType} ${AUDIENCE_ORDER.indexOf(audience)}`;

/** `084.9961A` reads 84.99A. */
const shortTypeName = (type) => type.replace(/^0+/, '').replace(/(\.\d\d)\d+/, '$1');

/**
 * One notice's result, from `[readRow, rows]` for each of its tables. A line is `[label,
 * supplyType, audience, rate, shortfall, cutoff]`, and then `groups` for special supply.
 * Throws if a row cannot be read.
 */
export function parseNoticeResult(tables) {
  const parts = tables.flatMap(([readRow, rows]) =>
    rows.flatMap((row) =>
      [readRow(row)].flat().map((part) => ({ ...part, type: cleanText(row.HOUSE_TY) })),
    ),
  );
  const outcomes = [...groupedBy(parts, sortKey)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, same]) => Object.assign({ rate: null, shortfall: null, cutoff: null }, ...same));

  const firstRound = outcomes.filter(({ supplyType }) => isFirstRound(supplyType));
  // A type's units repeat on each of its rows, and already hold what special supply left unfilled.
  const unitsOfType = [...groupedBy(firstRound, ({ type }) => type).values()].map((same) =>
    Math.max(...same.map(({ units }) => units ?? 0)),
  );
  return {
    lines: outcomes
      .filter(({ rate, shortfall, cutoff, groups }) => rate || shortfall || cutoff || groups)
      .map((one) => [
        shortTypeName(one.type),
        one.supplyType,
        one.audience,
        one.rate,
        one.shortfall,
        one.cutoff,
        ...(one.groups ? [one.groups] : []),
      ]),
    units: sumKnown(unitsOfType),
    applicants: sumKnown(firstRound.map(({ applicants }) => applicants)),
  };
}
