import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './account';
import alerts from './alerts';
import calendar from './calendar';
import common from './common';
import complex from './complex';
import details from './details';
import profile from './profile';
import schedule from './schedule';
import settings from './settings';
import watchlist from './watchlist';

export const LANGUAGES = ['ko', 'en'];

// Each area's file holds `{ko, en}`, and a key starts with its area: `t('calendar.today')`.
// Hermes has no plural rules, so a count's plural is the plain key, and English adds `key_one`.
const AREAS = {
  account,
  alerts,
  calendar,
  common,
  complex,
  details,
  profile,
  schedule,
  settings,
  watchlist,
};

export const stringsIn = (language) =>
  Object.fromEntries(Object.entries(AREAS).map(([area, strings]) => [area, strings[language]]));

/** The user's choice, else the first of the device's languages that the app has, else Korean. */
export const languageFor = (choice) =>
  choice ??
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ??
  'ko';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: languageFor(null),
  fallbackLng: false,
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: stringsIn(language) }]),
  ),
  // Strings are only ever shown as text, never as HTML.
  interpolation: { escapeValue: false },
});
