import { isGivenUp } from '../steps/index.js';
import { WATCH_EVENTS } from '../watch/index.js';
import { planAlerts } from './planAlerts.js';

const BOTH_ON = { dayBeforeOn: true, atEndOn: true };

/**
 * What is holding back alerts that a star could still give: any of `answer`, `starSwitch` and
 * `globalSwitch`. Each is named if lifting all three would give more than lifting the other two.
 */
export function findSilencers({ timeline, watchItem, progress, terms, settings, now }) {
  const inForce = [
    isGivenUp(progress) && 'answer',
    WATCH_EVENTS.some((event) => !watchItem.enabledEvents.includes(event)) && 'starSwitch',
    !(settings.dayBeforeOn && settings.atEndOn) && 'globalSwitch',
  ].filter(Boolean);
  if (!inForce.length) return inForce;
  const count = (kept) =>
    planAlerts({
      watchItems: [
        kept === 'starSwitch' ? watchItem : { ...watchItem, enabledEvents: WATCH_EVENTS },
      ],
      schedule: timeline.items,
      settings: kept === 'globalSwitch' ? settings : { ...settings, ...BOTH_ON },
      progress: {
        [watchItem.complexId]:
          kept !== 'answer' && isGivenUp(progress) ? { ...progress, status: null } : progress,
      },
      terms: terms ? [terms] : [],
      now,
    }).length;
  const most = count(null);
  return inForce.filter((cause) => count(cause) < most);
}
