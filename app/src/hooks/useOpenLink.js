import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import { openWebLink } from '../services/webLinks';

/** Opens an http or https link in the browser, or in a new tab on the web. */
export function useOpenLink() {
  const { t } = useTranslation();
  return (url) =>
    openWebLink(url).catch(() => showToast(t('common.linkFailed'), { tone: 'danger' }));
}
