import { LANGUAGES, createWords } from '@aptcal/core';
import { getLocales } from 'expo-localization';
import account from './account';
import acts from './acts';
import alerts from './alerts';
import calendar from './calendar';
import common from './common';
import complex from './complex';
import details from './details';
import profile from './profile';
import searches from './searches';
import settings from './settings';
import watchlist from './watchlist';
import winner from './winner';

const KST_MINUTES_FROM_UTC = -540;

// The strings that only the app needs. Those that the server shares are in core/words/strings.
const areas = {
  account,
  acts,
  alerts,
  calendar,
  common,
  complex,
  details,
  profile,
  searches,
  settings,
  watchlist,
  winner,
};

const isInKorea = () => new Date().getTimezoneOffset() === KST_MINUTES_FROM_UTC;

const created = {};

/** See `createWords`. It serves code outside React too. */
export const wordsIn = (language) =>
  (created[language] ??= createWords(language, { areas, isInKorea }));

/** The user's choice, else the first of the device's languages that the app has, else Korean. */
export const languageFor = (choice) =>
  choice ??
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ??
  'ko';
