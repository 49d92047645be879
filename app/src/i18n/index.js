import { LANGUAGES, createWords, stringsIn } from '@aptcal/core';
import { getLocales } from 'expo-localization';
import acts from './acts';
import alerts from './alerts';
import calendar from './calendar';
import common from './common';
import eligible from './eligible';
import news from './news';
import onboarding from './onboarding';
import searches from './searches';
import watchlist from './watchlist';

const KST_MINUTES_FROM_UTC = -540;

// The strings that only the app needs. Those that the server shares are in core/words/strings.
const areas = { acts, alerts, calendar, common, eligible, news, onboarding, searches, watchlist };

const isInKorea = () => new Date().getTimezoneOffset() === KST_MINUTES_FROM_UTC;

const created = {};

/** See `createWords`. It serves code outside React too. */
export const wordsIn = (language) =>
  (created[language] ??= createWords(language, { areas, isInKorea }));

/** For the strings that arrive with later screens. */
export function addAreas(more) {
  Object.assign(areas, more);
  for (const { language, i18n } of Object.values(created)) {
    i18n.addResourceBundle(language, 'translation', stringsIn(language, more));
  }
}

/** The user's choice, else the first of the device's languages that the app has, else Korean. */
export const languageFor = (choice) =>
  choice ??
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ??
  'ko';
