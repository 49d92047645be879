// The app, its notifications and the calendar file all name a stage the same way.
import { RESIDENCE_AUDIENCES, UNRANKED_STAGES } from '../records/index.js';
import { paymentLabel } from './describeWinning.js';

/** What is applied for outside 청약홈 has no 1st and 2nd priority in 청약홈's sense. */
export const stageKey = ({ stage, isApplication }, { applySite }) =>
  isApplication && applySite !== 'applyhome' && !UNRANKED_STAGES.includes(stage)
    ? 'application'
    : stage;

const isGroupName = (audience) => !RESIDENCE_AUDIENCES.includes(audience);

export const audienceName = ({ t }, audience) =>
  isGroupName(audience) ? audience : t(`schedule.audience.${audience}`);

/** "1st priority · other areas". The audience is named wherever another one has other times. */
export function stageLabel(words, segment, complex) {
  const { t } = words;
  const { stage, audiences, isSplit, channel, appointment, payment } = segment;
  if (payment) return paymentLabel(words, payment);
  if (appointment?.isPrinted) return t('draw.label');
  if (appointment) return t(`schedule.appointment.${appointment.kind}`);
  const key = stageKey(segment, complex);
  const isElsewhere = key === 'application';
  const namesGroup = isElsewhere && audiences.some(isGroupName);
  return [
    t(`schedule.stage.${key}`),
    // Without a group's name, only the rank tells two such windows apart.
    isElsewhere && !namesGroup && stage !== 'priority1' && t(`schedule.stage.${stage}`),
    (isSplit || namesGroup) && audiences.map((name) => audienceName(words, name)).join(', '),
    channel && t(`schedule.channel.${channel}`),
  ]
    .filter(Boolean)
    .join(' · ');
}
