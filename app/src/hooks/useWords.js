import { use } from 'react';
import { I18nContext } from 'react-i18next';
import { wordsIn } from '../i18n';

/**
 * `t` for strings and `format` for times, in the current language. Each language has an i18next
 * instance of its own, so no row has to subscribe to one.
 */
export const useWords = () => wordsIn(use(I18nContext).i18n.language);
