import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { reconcileAlerts, selectClockError, selectDelivery } from '../../store/alerts';
import { ActionButton, Callout, Strip, StripAction } from '../common';

/** A phone that has refused permission may refuse alerts too, and that has its own banner. */
function selectArmingFailure(state) {
  const { failure, permission } = selectDelivery(state);
  return !permission || permission.status === 'granted' ? failure : null;
}

export function ArmingFailure({ compact }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const reason = useSelector(selectArmingFailure);
  if (reason === null) return null;
  const title = t('alerts.banner.failedTitle');
  const retry = { label: t('common.retry'), onPress: () => dispatch(reconcileAlerts()) };
  if (compact) {
    return (
      <Strip role="alert" tone="danger" icon="alert-circle" title={title}>
        <StripAction {...retry} />
      </Strip>
    );
  }
  return (
    <Callout
      role="alert"
      tone="danger"
      title={title}
      text={t('alerts.banner.failedText', { reason })}
    >
      <ActionButton kind="outlined" {...retry} />
    </Callout>
  );
}

export function WrongClock({ compact }) {
  const { t, format } = useWords();
  const error = useSelector(selectClockError);
  if (!error) return null;
  const Frame = compact ? Strip : Callout;
  return (
    <Frame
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
