import { UNRANKED_STAGES } from '@aptcal/core';

function periodText(t, months) {
  const parts = [
    months >= 12 && t('complex.terms.years', { count: Math.floor(months / 12) }),
    months % 12 > 0 && t('complex.terms.months', { count: months % 12 }),
  ];
  return parts.filter(Boolean).join(' ') || t('complex.terms.none');
}

/** A value of `keyTerms`, in a word or two. */
export function termText(t, { percent, months, untilRegistration }) {
  if (percent !== undefined) return `${percent}%`;
  if (months === null && untilRegistration) return t('complex.terms.untilRegistration');
  return months === null ? t('complex.seeAnnouncement') : periodText(t, months);
}

export function moveInText({ t }, terms) {
  if (!terms?.moveInMonth) return null;
  const [year, month] = terms.moveInMonth.split('-');
  return t('complex.month', { year, month: t('time.shortMonths').split(' ')[month - 1] });
}

/** "민간분양", and for the unranked family "민간분양 · 무순위". */
export const kindText = (t, { housingType, offer }) =>
  [
    t(`schedule.housingType.${housingType}`),
    UNRANKED_STAGES.includes(offer) && t(`schedule.supplyType.${offer}`),
  ]
    .filter(Boolean)
    .join(' · ');

/** "세대수, 입주 시기: 공고문 확인": the facts that are null, named together to take little room. */
export function unknownText(t, facts) {
  const names = Object.keys(facts).filter((name) => facts[name] === null);
  if (!names.length) return null;
  return t('complex.unknown', { names: names.map((name) => t(`complex.fact.${name}`)).join(', ') });
}
