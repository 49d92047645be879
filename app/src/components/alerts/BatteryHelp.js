import { useTranslation } from 'react-i18next';
import { ActionButton, Body, Note } from '../common';
import { useAlertDevice } from './useAlertDevice';

export function BatteryHelp() {
  const { t } = useTranslation();
  const { isSamsung, openSettings } = useAlertDevice();
  return (
    <>
      <Body>{t(`alerts.checkup.battery.${isSamsung ? 'samsung' : 'other'}`)}</Body>
      <Note>{t('alerts.checkup.battery.secondRoute')}</Note>
      <ActionButton
        kind="outlined"
        label={t('alerts.checkup.battery.open')}
        onPress={() => openSettings('battery')}
      />
    </>
  );
}
