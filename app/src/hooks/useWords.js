import { useTranslation } from 'react-i18next';
import { wordsIn } from '../i18n/words';

/** `t` for strings and `format` for times, in the current language. */
export const useWords = () => wordsIn(useTranslation().i18n.language);
