import { openWebLink } from '../services/webLinks';
import { showToast } from '../utils/showToast';
import { useWords } from './useWords';

/** Opens a web link in the system's browser, or in a new tab. Resolves to whether it opened. */
export function useOpenLink() {
  const { t } = useWords();
  return async (url) => {
    try {
      await openWebLink(url);
      return true;
    } catch {
      showToast(t('common.linkFailed'), { tone: 'danger' });
      return false;
    }
  };
}
