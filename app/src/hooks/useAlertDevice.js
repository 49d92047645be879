import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { openDeviceSettings, readDeviceTraits } from '../store/alerts';
import { showToast } from '../utils/showToast';
import { useWords } from './useWords';

/** `{isWeb, isSamsung, limitsBattery, isSureToBeExact}`, and `openSettings(page)` on a phone. */
export function useAlertDevice() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const traits = useMemo(() => dispatch(readDeviceTraits()), [dispatch]);
  const openSettings = (page) =>
    dispatch(openDeviceSettings(page)).catch(() =>
      showToast(t('alerts.banner.settingsFailed'), { tone: 'danger' }),
    );
  return { ...traits, openSettings };
}
