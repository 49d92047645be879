import { UNRANKED_STAGES, narrowestPlaces, placeName, shortWon } from '@aptcal/core';

export const priceCeilingName = ({ t }, maxPrice) =>
  t('searches.upTo', { amount: shortWon(maxPrice) });

export function areaRangeName({ t }, { minArea, maxArea }) {
  if (minArea && maxArea) return `${minArea}–${maxArea}㎡`;
  if (maxArea) return t('searches.upTo', { amount: `${maxArea}㎡` });
  return minArea ? t('searches.from', { amount: `${minArea}㎡` }) : null;
}

/** On its own, the family's first kind must not read as the whole family. */
export const supplyName = ({ t }, supply) =>
  t(`searches.supply.${supply}`, { defaultValue: t(`schedule.supplyType.${supply}`) });

function supplyNames(words, { supplyTypes, households }) {
  const isFamily = UNRANKED_STAGES.every((kind) => supplyTypes.includes(kind));
  const others = supplyTypes.filter((supply) => !isFamily || !UNRANKED_STAGES.includes(supply));
  return [...(isFamily ? ['family'] : []), ...others, ...households].map((supply) =>
    supplyName(words, supply),
  );
}

export function nameOfPlace(words, place, { isShort = false } = {}) {
  const [region, ...district] = place.split(' ');
  if (isShort && district.length) return district.at(-1);
  return placeName(words, { region, district: district.join(' ') });
}

/** The names of what is chosen, as a list for each group that has any. */
export const nameFilters = (words, filters, options) =>
  [
    narrowestPlaces(filters).map((place) => nameOfPlace(words, place, options)),
    filters.housingTypes.map((type) => words.t(`schedule.housingType.${type}`)),
    supplyNames(words, filters),
    [filters.maxPrice && priceCeilingName(words, filters.maxPrice)],
    [areaRangeName(words, filters)],
  ].filter(([first]) => first);

/** "서울, 경기 · 무순위 · 10억 이하" */
export function describeSearch(words, filters) {
  const { t } = words;
  const groups = nameFilters(words, filters).map((names) => names.join(', '));
  if (filters.eligibleOnly) groups.push(t('eligible.only'));
  return groups.join(' · ') || t('searches.everything');
}
