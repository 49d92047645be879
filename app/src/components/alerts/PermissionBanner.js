import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAlertDevice } from '../../hooks/useAlertDevice';
import { useWords } from '../../hooks/useWords';
import {
  isAllowed,
  reconcileAlerts,
  requestAlertPermission,
  selectPermission,
} from '../../store/alerts';
import { showToast } from '../../utils/showToast';
import { ActionButton, Body, Callout, Note, Sheet, Strip, StripAction } from '../common';

function BrowserHelp({ onClose }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  function recheck() {
    dispatch(reconcileAlerts());
    onClose();
  }
  return (
    <Sheet title={t('alerts.browserHelp.title')} onClose={onClose}>
      <Body $color="strong">{t('alerts.browserHelp.steps')}</Body>
      <Note>{t('alerts.browserHelp.note')}</Note>
      <ActionButton label={t('alerts.browserHelp.recheck')} onPress={recheck} />
    </Sheet>
  );
}

/** Why no notification can be shown, and the way to mend it. Nothing when all is well. */
export function PermissionBanner({ compact }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const permission = useSelector(selectPermission);
  const { isWeb, openSettings } = useAlertDevice();
  const [isHelping, setHelping] = useState(false);
  if (!permission || isAllowed(permission)) return null;

  const { status, canAsk, blockedChannels } = permission;
  const problem = { granted: 'blocked', unsupported: 'unsupported' }[status] ?? 'denied';
  const channels = blockedChannels.map((id) => t(`alerts.channel.${id}`)).join(', ');
  const ask = () =>
    dispatch(requestAlertPermission()).catch(({ message: reason }) =>
      showToast(t('alerts.banner.askFailed', { reason }), { tone: 'danger' }),
    );
  const [Frame, Action] = compact ? [Strip, StripAction] : [Callout, ActionButton];
  return (
    <Frame
      testID="permission-banner"
      role="alert"
      tone="warning"
      icon="notifications-off-outline"
      title={t(`alerts.banner.${problem}Title`)}
      text={!compact && t(`alerts.banner.${problem}Text`, { channels })}
    >
      {canAsk && (
        <Action
          aria-label={t('alerts.banner.allow')}
          label={t(compact ? 'alerts.banner.allowBrief' : 'alerts.banner.allow')}
          onPress={ask}
        />
      )}
      {/* An iPhone lists an app's notifications in its settings only once the app has asked. */}
      {status !== 'unsupported' && (isWeb || status !== 'undetermined') && (
        <Action
          role="link"
          {...(!compact && { kind: 'outlined' })}
          label={t('alerts.banner.openSettings')}
          onPress={() => (isWeb ? setHelping(true) : openSettings('notifications'))}
        />
      )}
      {isHelping && <BrowserHelp onClose={() => setHelping(false)} />}
    </Frame>
  );
}
