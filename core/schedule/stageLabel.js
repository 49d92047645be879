// The app, its notifications and the calendar file all name a stage the same way.
import { RESIDENCE_AUDIENCES, UNRANKED_STAGES } from '../records/index.js';

export const STAGE_WORDS = {
  ko: {
    stage: {
      special: '특별공급',
      priority1: '1순위',
      priority2: '2순위',
      unranked: '무순위',
      remaining: '무순위 · 재공급',
      random: '무순위 · 임의공급',
      application: '신청 접수',
      winnerAnnounce: '당첨자 발표',
      shortlist: '서류 대상자 발표',
      documents: '서류 제출',
      contract: '계약',
    },
    audience: { local: '해당지역', gyeonggi: '기타경기', other: '기타지역' },
    channel: { online: '전자', inPerson: '방문' },
  },
  en: {
    stage: {
      special: 'Special',
      priority1: '1st priority',
      priority2: '2nd priority',
      unranked: 'Unranked',
      remaining: 'Unranked · remaining',
      random: 'Unranked · random',
      application: 'Application',
      winnerAnnounce: 'Winners',
      shortlist: 'Shortlist',
      documents: 'Documents',
      contract: 'Contract',
    },
    audience: { local: 'local', gyeonggi: 'rest of Gyeonggi', other: 'other areas' },
    channel: { online: 'online', inPerson: 'in person' },
  },
};

const MOST_AUDIENCES_NAMED = 3;

/** What is applied for outside 청약홈 has no 1st and 2nd priority in 청약홈's sense. */
export const stageKey = ({ stage, isApplication }, { applySite }) =>
  isApplication && applySite !== 'applyhome' && !UNRANKED_STAGES.includes(stage)
    ? 'application'
    : stage;

const isGroupName = (audience) => !RESIDENCE_AUDIENCES.includes(audience);

export const audienceName = (language, audience) =>
  isGroupName(audience) ? audience : STAGE_WORDS[language].audience[audience];

function audiencesLabel(language, audiences) {
  const names = audiences.map((audience) => audienceName(language, audience));
  return names.length > MOST_AUDIENCES_NAMED
    ? `${names[0]} +${names.length - 1}`
    : names.join(', ');
}

/** "1st priority · other areas". The audience is named wherever another one has other times. */
export function stageLabel(language, segment, complex) {
  const { stage, audiences, isSplit, channel } = segment;
  const words = STAGE_WORDS[language];
  const key = stageKey(segment, complex);
  const isElsewhere = key === 'application';
  const namesGroup = isElsewhere && audiences.some(isGroupName);
  return [
    words.stage[key],
    // Without a group's name, only the rank tells two such windows apart.
    isElsewhere && !namesGroup && stage !== 'priority1' && words.stage[stage],
    (isSplit || namesGroup) && audiencesLabel(language, audiences),
    words.channel[channel],
  ]
    .filter(Boolean)
    .join(' · ');
}
