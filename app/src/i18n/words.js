import { stageLabel } from '@aptcal/core';
import { timeFormats } from '../utils/formatTime';
import { LANGUAGES, i18n } from './index';

/** Rows ask for the same few labels again and again, so strings without values are remembered. */
function translatorFor(language) {
  const translate = i18n.getFixedT(language);
  const plain = {};
  return (key, values) => (values ? translate(key, values) : (plain[key] ??= translate(key)));
}

const WORDS = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    {
      language,
      t: translatorFor(language),
      format: timeFormats(language),
      stageLabel: (segment, complex) => stageLabel(language, segment, complex),
    },
  ]),
);

/** `{language, t, format, stageLabel}`, for code outside React too. */
export const wordsIn = (language) => WORDS[language];
