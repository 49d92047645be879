import { readAnswers } from '../index.js';

/** A married head of household in Seoul with no home, who passes every general test there. */
export const makeProfile = (fields) => ({
  ...readAnswers({}, Date.parse('2027-01-06T09:00:00+09:00')).profile,
  birthDate: '1991-10-17',
  residenceRegion: '서울',
  residenceSince: '2018-04-23',
  isHouseholdHead: true,
  householdOwnsHome: false,
  everOwnedHome: false,
  married: true,
  marriedAt: '2022-05-14',
  dependants: 2,
  childrenCount: 1,
  youngestBornAt: '2023-08-09',
  isExpecting: false,
  hasAccount: true,
  accountOpenedAt: '2019-11-27',
  depositCount: 83,
  depositTotal: 15_370_000,
  hasWon: false,
  ...fields,
});

export const NO_ACCOUNT = {
  hasAccount: false,
  accountOpenedAt: null,
  depositCount: null,
  depositTotal: null,
};

/** Unmarried and childless. Who lives with them is left unanswered. */
export const SINGLE = {
  married: false,
  marriedAt: null,
  dependants: 0,
  childrenCount: 0,
  youngestBornAt: null,
};

/** Someone who skipped all eight questions. */
export const SILENT_PROFILE = readAnswers({}, 0).profile;
