// One stage as an announcement alone gives it, to set beside the operator's.
import { isApplication } from '#core';
import { stageFamily } from '../read/facts/periods.js';
import { applyFindings, clearDates } from './applyFindings.js';
import { hasDatesOf, withoutParts } from './printedHours.js';

/** The readings that bear on a stage. An announcement's applications do not say which rank's. */
export function readingsFor(stage, { periods }) {
  const kinds = stage === 'documents' ? [stage, 'shortlist'] : [stageFamily({ stage })];
  return periods.filter((reading) => kinds.includes(reading.stage));
}

const datesOnly = ({ hours, time, closedOn, shortlist, page, ...dates }) => dates;

function printedDates(stage, known, readings) {
  const printed = withoutParts(readings.filter((reading) => reading.stage !== 'shortlist'));
  const own = known.filter((period) => period.stage === stage);
  if (own.length > 0 && own.every((period) => printed.some(hasDatesOf(period))))
    return own.map(datesOnly);
  const moved = clearDates(printed).map((dates) => ({ stage, ...dates }));
  if (!isApplication({ stage })) return moved;
  const isOnlyRank = known.filter(isApplication).every((period) => period.stage === stage);
  return isOnlyRank && moved.length === 1 ? moved : [];
}

/** The periods that `readings` give a stage, on its `known` dates or on new ones. None if unclear. */
export const printedStage = (stage, known, readings) =>
  applyFindings(printedDates(stage, known, readings), { periods: readings }).filter(
    (period) => period.stage === stage,
  );
