import { sizeOf } from './sizes.js';

/** `084.9961A` and `84.99A` are the same type. */
const typeKey = (name) => name.replace(/^0+|\s/g, '').replace(/(\.\d\d)\d+/, '$1');

/** `84.9961A` reads 84A. */
export const shortTypeName = ({ name }) => name.replace(/^0*(\d+)\.\d+\s*/, '$1');

function isAbout(unitType, { scope, label }) {
  if (scope === 'own') return typeKey(label) === typeKey(unitType.name);
  return scope !== 'earlier' || sizeOf(parseFloat(label)) === sizeOf(unitType.areaM2);
}

/** People apply in one special group, so each gets a line, with its `units` and `applicants`. */
const byGroup = ({ groups, ...line }) =>
  groups?.map(({ group, ...figures }) => ({ ...line, ...figures, supplyType: group })) ?? line;

/** A type's own lines, those of its size in earlier notices, and every area's. All, with no type. */
export const resultsFor = (results, unitType) =>
  results.filter((line) => !unitType || isAbout(unitType, line)).flatMap(byGroup);
