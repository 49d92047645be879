import { openWebLink } from '../services/webLinks';
import { showToast } from '../utils/showToast';
import { useWords } from './useWords';

/** Opens an http or https link in the browser, or in a new tab on the web. */
export function useOpenLink() {
  const { t } = useWords();
  return (url) =>
    openWebLink(url).catch(() => showToast(t('common.linkFailed'), { tone: 'danger' }));
}
