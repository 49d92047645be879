import { useAlertDevice } from '../../hooks/useAlertDevice';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Note } from '../common';

export function BatteryHelp() {
  const { t } = useWords();
  const { isSamsung, openSettings } = useAlertDevice();
  return (
    <>
      <Body>{t(`alerts.battery.${isSamsung ? 'samsung' : 'other'}`)}</Body>
      <Note>{t('alerts.battery.secondRoute')}</Note>
      <ActionButton
        kind="outlined"
        label={t('alerts.battery.open')}
        onPress={() => openSettings('battery')}
      />
    </>
  );
}
