import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { reconcileAlerts, selectClockError, selectDelivery } from '../../store/alerts';
import { ActionButton, Callout } from '../common';

/** A phone that has refused permission may refuse alerts too, and that has its own banner. */
function selectArmingFailure(state) {
  const { failure, permission } = selectDelivery(state);
  return !permission || permission.status === 'granted' ? failure : null;
}

export function ArmingFailure() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const reason = useSelector(selectArmingFailure);
  if (reason === null) return null;
  return (
    <Callout
      role="alert"
      tone="danger"
      title={t('alerts.banner.failedTitle')}
      text={t('alerts.banner.failedText', { reason })}
    >
      <ActionButton
        kind="outlined"
        label={t('common.retry')}
        onPress={() => dispatch(reconcileAlerts())}
      />
    </Callout>
  );
}

export function WrongClock() {
  const { t, format } = useWords();
  const error = useSelector(selectClockError);
  if (!error) return null;
  return (
    <Callout
      role="alert"
      tone="warning"
      icon="time-outline"
      title={t('alerts.banner.clockTitle')}
      text={t(error > 0 ? 'alerts.banner.clockFast' : 'alerts.banner.clockSlow', {
        duration: format.duration(Math.abs(error)),
      })}
    />
  );
}
