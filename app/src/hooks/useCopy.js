import { copyText } from '../services/clipboard';
import { showToast } from '../utils/showToast';
import { useWords } from './useWords';

export function useCopy() {
  const { t } = useWords();
  return async (text) => {
    const isCopied = await copyText(text).catch(() => false);
    showToast(t(isCopied ? 'common.copied' : 'common.copyFailed'));
  };
}
