import { timeFormats } from '../utils/formatTime';
import { LANGUAGES, i18n } from './index';

const WORDS = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    { language, t: i18n.getFixedT(language), format: timeFormats(language) },
  ]),
);

/** `{language, t, format}`, for code outside React too. */
export const wordsIn = (language) => WORDS[language];
