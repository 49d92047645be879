import { describeAlert, distinct, kstIso } from '@aptcal/core';
import { useStore } from 'react-redux';
import { prepareForAlerts, selectComplexPlan, selectStars } from '../store/alerts';
import { selectSettings, selectWords } from '../store/preferences';
import { showToast } from '../utils/showToast';

function remainingAlertsText(state, complexId, now) {
  const words = selectWords(state);
  const { t, format } = words;
  const star = selectStars(state).get(complexId);
  const present = kstIso(now);
  const alerts = selectComplexPlan(state, complexId).filter(({ fireAt }) => fireAt > present);
  if (alerts.length) {
    const stages = alerts.map((alert) => describeAlert(words, alert, star, { asOf: now }).stage);
    return t('alerts.star.remaining', {
      count: distinct(alerts.map(({ fireAt }) => fireAt)).length,
      stages: distinct(stages).join(', '),
      when: format.instant(Date.parse(alerts[0].fireAt)),
    });
  }
  const { dayBeforeOn, atEndOn } = selectSettings(state);
  if (!dayBeforeOn && !atEndOn) return t('alerts.star.switchedOff');
  const awaitsDates = !star?.timeline.days && star?.timeline.complex.status !== 'cancelled';
  return t(awaitsDates ? 'alerts.star.noDates' : 'alerts.star.none');
}

/** For right after a star: says which alerts remain, and asks for what they need. */
export function useStarFeedback() {
  const store = useStore();
  return (complexId) => {
    const state = store.getState();
    showToast(remainingAlertsText(state, complexId, Date.now()));
    store.dispatch(prepareForAlerts()).catch(({ message: reason }) => {
      showToast(selectWords(state).t('alerts.banner.askFailed', { reason }), { tone: 'danger' });
    });
  };
}
