import { UNRANKED_STAGES } from '@aptcal/core';

const RESIDENCE_AUDIENCES = ['local', 'gyeonggi', 'other'];

/** What is applied for outside 청약홈 has no 1st and 2nd priority in 청약홈's sense. */
export const stageKey = (segment, complex) =>
  segment.isApplication &&
  complex.applySite !== 'applyhome' &&
  !UNRANKED_STAGES.includes(segment.stage)
    ? 'application'
    : segment.stage;

export const audienceName = (t, audience) =>
  RESIDENCE_AUDIENCES.includes(audience) ? t(`schedule.audience.${audience}`) : audience;

function audienceLabel(t, { audiences }) {
  const names = audiences.map((audience) => audienceName(t, audience));
  return names.length > 3
    ? t('schedule.moreAudiences', { first: names[0], count: names.length - 1 })
    : names.join(', ');
}

/** "1st priority · other areas". The audience is named wherever another one has other times. */
export function stageLabel(t, segment, complex) {
  const key = stageKey(segment, complex);
  const isElsewhere = key === 'application';
  const hasGroupName = segment.audiences.some((name) => !RESIDENCE_AUDIENCES.includes(name));
  return [
    t(`schedule.stage.${key}`),
    // Without a group's name, only the rank tells 청약홈's copy of two LH windows apart.
    isElsewhere &&
      !hasGroupName &&
      segment.stage !== 'priority1' &&
      t(`schedule.stage.${segment.stage}`),
    (segment.isSplit || (isElsewhere && hasGroupName)) && audienceLabel(t, segment),
    segment.channel && t(`schedule.channel.${segment.channel}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const placeLabel = ({ region, district }) => `${region} ${district}`.trim();
