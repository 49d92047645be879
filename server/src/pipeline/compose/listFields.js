// What a list row and a filter need of a complex, so that neither has to ask for its terms.
import { HOUSEHOLDS, groupedBy, isForRent, locateAddress, sizeOf } from '#core';

const HOUSEHOLD_WORDS = { newlywed: /신혼/, newborn: /신생아/, youth: /청년|대학생/ };

/** LH names the group in a unit type's name, as in `21A(대학생,청년)`, or in a window's audience. */
function findHouseholds({ name, categories }, unitTypes, schedule) {
  const words = [
    name,
    ...unitTypes.map((type) => type.name),
    ...schedule.map(({ audience }) => audience),
  ].join();
  return HOUSEHOLDS.filter(
    (household) =>
      HOUSEHOLD_WORDS[household].test(words) ||
      categories.includes(household) ||
      schedule.some(({ supplyCategory }) => supplyCategory === household) ||
      unitTypes.some(({ specialUnits }) => specialUnits[household] > 0),
  );
}

function rangeOf(unitTypes, field) {
  const known = unitTypes.flatMap((type) => type[field] ?? []);
  return known.length > 0 ? [Math.min(...known), Math.max(...known)] : [null, null];
}

function listSizes(unitTypes, priceField) {
  const measured = unitTypes.filter(({ areaM2 }) => areaM2 > 0);
  const sizes = Array.from(
    groupedBy(measured, ({ areaM2 }) => sizeOf(areaM2)),
    ([areaM2, types]) => ({ areaM2, lowestPrice: rangeOf(types, priceField)[0] }),
  );
  return sizes.length > 0 ? sizes.sort((a, b) => a.areaM2 - b.areaM2) : null;
}

export function deriveListFields(facts, unitTypes, schedule) {
  const [salePriceMin, salePriceMax] = rangeOf(unitTypes, 'price');
  const [areaMinM2, areaMaxM2] = rangeOf(unitTypes, 'areaM2');
  return {
    salePriceMin,
    salePriceMax,
    areaMinM2,
    areaMaxM2,
    sizes: listSizes(unitTypes, isForRent(facts) ? 'deposit' : 'price'),
    dong: (facts.address && locateAddress(facts.address, facts.region)?.dong) || null,
    households: isForRent(facts) ? findHouseholds(facts, unitTypes, schedule) : null,
  };
}
