// Which unit types have units in which supply. A supply is `general` or a special group.

export const specialSuppliesOf = ({ specialUnits = {} }) =>
  Object.keys(specialUnits).filter((group) => specialUnits[group] > 0);

/** Some feeds give only a type's total. */
export const isSplit = ({ generalUnits = null }) => generalUnits !== null;

export const suppliesOf = (unitType) => [
  ...(unitType.generalUnits > 0 ? ['general'] : []),
  ...specialSuppliesOf(unitType),
];

/**
 * By supply, the smallest area that has units in it; null where the feed does not say. A smaller
 * home never asks more of an applicant, so these settle whether any type of the complex is open.
 */
export function smallestAreasOf(unitTypes) {
  if (!unitTypes.every((type) => isSplit(type) && type.areaM2)) return null;
  const areas = {};
  for (const type of unitTypes) {
    for (const supply of suppliesOf(type)) {
      areas[supply] = Math.min(areas[supply] ?? Infinity, type.areaM2);
    }
  }
  return Object.keys(areas).length > 0 ? areas : null;
}

/** The area that a supply is judged by: the type's own, or its smallest. Null where unknown. */
export const judgedArea = ({ complex, unitType }, supply) =>
  unitType?.areaM2 ?? complex.rules.smallestAreas?.[supply] ?? null;

/** Whether the type, or else the whole complex, is known to have special units and no others. */
export function isSpecialOnly({ complex, unitType }) {
  if (unitType) return unitType.generalUnits === 0 && specialSuppliesOf(unitType).length > 0;
  const { smallestAreas } = complex.rules;
  return Boolean(smallestAreas) && !smallestAreas.general;
}
