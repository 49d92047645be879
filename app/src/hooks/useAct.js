import { MAX_STARS, describeAlert, distinct } from '@aptcal/core';
import { useStore } from 'react-redux';
import { whenDrawn } from '../services/frames';
import { requestAct } from '../store/acts';
import {
  prepareForAlerts,
  selectComingAlerts,
  selectSilencers,
  selectStars,
} from '../store/alerts';
import { selectWords } from '../store/preferences';
import { selectWatchItem } from '../store/watch';
import { hideToast, showToast } from '../utils/showToast';

/** What a new star will really bring on this device. */
function newStarText(state, complexId, now) {
  const words = selectWords(state);
  const { t, format } = words;
  const star = selectStars(state).get(complexId);
  const alerts = selectComingAlerts(state, complexId, now);
  const [silencer] = selectSilencers(state, complexId, now);
  if (silencer === 'permission' || (silencer && !alerts.length)) {
    return t('alerts.star.silenced', { cause: t(`alerts.silencer.${silencer}.text`) });
  }
  if (alerts.length) {
    const stages = alerts.map((alert) => describeAlert(words, alert, star, { asOf: now }).stage);
    return t('alerts.star.remaining', {
      count: distinct(alerts.map(({ fireAt }) => fireAt)).length,
      stages: distinct(stages).join(', '),
      when: format.instant(Date.parse(alerts[0].fireAt)),
    });
  }
  const awaitsDates = !star?.timeline.days && star?.timeline.complex.status !== 'cancelled';
  return t(awaitsDates ? 'alerts.star.noDates' : 'alerts.star.none');
}

async function welcomeStar(store, complexId) {
  let told;
  function tell() {
    const state = store.getState();
    if (!selectWatchItem(state, complexId)) return;
    const text = newStarText(state, complexId, Date.now());
    if (text !== told) showToast((told = text));
  }
  // A browser asks for permission only in answer to a tap, so that does not wait for the frame.
  const [asking] = await Promise.allSettled([
    store.dispatch(prepareForAlerts()),
    whenDrawn().then(tell),
  ]);
  // The answer to the permission prompt may have changed what is true.
  if (asking.status === 'fulfilled') return tell();
  const { t } = selectWords(store.getState());
  showToast(t('alerts.banner.askFailed', { reason: asking.reason.message }), { tone: 'danger' });
}

/** Returns a function that tells the user what came of an act, where it starred a complex. */
export function useActOutcome() {
  const store = useStore();
  return ({ complexId, star, hasEnding }) => {
    // It may still be counting the alerts that have just ended.
    if (hasEnding) hideToast();
    if (star === 'new') welcomeStar(store, complexId);
    if (star !== 'full') return;
    const { t } = selectWords(store.getState());
    showToast(t('watchlist.full', { count: MAX_STARS }), { tone: 'danger' });
  };
}

/** Returns `act({type, …})`, the only way that a screen changes a star, an answer or a switch. */
export function useAct(complexId) {
  const store = useStore();
  const report = useActOutcome();
  return (act) => report(store.dispatch(requestAct({ complexId, ...act })));
}
