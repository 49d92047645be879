import { createInstance } from 'i18next';
import calendarFile from './strings/calendarFile.js';
import duty from './strings/duty.js';
import message from './strings/message.js';
import offer from './strings/offer.js';
import place from './strings/place.js';
import schedule from './strings/schedule.js';
import time from './strings/time.js';
import * as winning from './strings/winning.js';
import { timeFormats } from './timeFormats.js';
import { createTranslator } from './translator.js';

export const LANGUAGES = ['ko', 'en'];

// Each area's file holds `{ko, en}`, and a key starts with its area: `t('schedule.today')`.
// Hermes has no plural rules, so a count's plural is the plain key, and English adds `key_one`.
const SHARED_AREAS = { calendarFile, duty, message, offer, place, schedule, time, ...winning };

export const stringsIn = (language, areas) =>
  Object.fromEntries(Object.entries(areas).map(([area, both]) => [area, both[language]]));

/**
 * `{language, t, format, i18n, portable}` over the shared strings and any more `areas`. Times say
 * KST unless `isInKorea()`. In `portable` they always do, for text that is read later or elsewhere.
 */
export function createWords(language, { areas, isInKorea = () => false } = {}) {
  const translation = stringsIn(language, { ...SHARED_AREAS, ...areas });
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation } },
  });
  const t = createTranslator(i18n);

  const portable = { language, t, format: timeFormats(t, () => false) };
  return { language, t, format: timeFormats(t, isInKorea), i18n, portable };
}
