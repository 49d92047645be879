import { compareWithDeals, toTimeline } from '@aptcal/core';
import { NO_ACCOUNT, at, makeListing, makeProfile } from '@aptcal/core/testing';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { openTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { loadDetails } from '../../store/details';
import { settingsChanged } from '../../store/preferences';
import { profileSaved } from '../../store/profile';
import { BenefitLine } from '../details/BenefitLine';
import { VerdictLine } from './VerdictLine';

beforeEach(() => jest.useFakeTimers({ now: at('2027-01-03 12:00'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

const SALE = toTimeline(makeListing());
const SPECIAL_ONLY = toTimeline(
  makeListing({
    offer: 'remaining',
    periods: [{ stage: 'remaining', from: '2027-01-08' }],
    rules: { unitTypes: [{ areaM2: 59, generalUnits: 0, specialUnits: { unspecified: 1 } }] },
  }),
);

const DETAIL_PATHS = [
  '/benchmarks',
  '/past-results',
  '/summaries',
  '/score-tables',
  '/terms',
  '/price-comparisons',
];

async function show(element, { profile, comparisons = [], language = 'en' }) {
  const answers = DETAIL_PATHS.map((path) => [
    `GET ${path}`,
    () => ({ data: path === '/price-comparisons' ? comparisons : [] }),
  ]);
  const { store } = await openTestStore({ routes: Object.fromEntries(answers) });
  store.dispatch(settingsChanged({ language }));
  if (profile) store.dispatch(profileSaved({ profile }));
  await store.dispatch(loadDetails(SALE.complex.id));
  render(
    <AppProviders store={store}>
      <NavigationContainer>{element}</NavigationContainer>
    </AppProviders>,
  );
}

test.each([
  ['Can I apply? ›', SALE, {}],
  ['Eligible: Newlywed, 1st priority', SALE, { profile: makeProfile() }],
  ['신혼 특공·1순위 신청 가능', SALE, { profile: makeProfile(), language: 'ko' }],
  ['Not eligible', SALE, { profile: makeProfile(NO_ACCOUNT) }],
  ['조건 확인 필요', SALE, { profile: makeProfile({ birthDate: null }), language: 'ko' }],
  ['Check: special supply only', SPECIAL_ONLY, {}],
  ['Check: special supply only', SPECIAL_ONLY, { profile: makeProfile() }],
])('the verdict reads "%s"', async (text, timeline, given) => {
  await show(<VerdictLine timeline={timeline} />, given);
  expect(screen.getByText(text)).toBeVisible();
});

const DEAL = {
  name: '이웃마을',
  dong: '가상동',
  day: '2026-06-01',
  areaM2: 84,
  price: 1_165_000_000,
  floor: 3,
  presale: false,
  buildYear: 2020,
};
const among = (count) => [
  compareWithDeals({
    complex: SALE.complex,
    sizes: [{ saleAreaM2: 84, salePrice: 980_000_000 }],
    place: { region: '서울', district: '서초구', dong: '가상동' },
    deals: Array(count).fill(DEAL),
    source: 'test',
    today: '2027-01-03',
  }),
];

test.each([
  ['About 1.9억 below nearby · estimate', among(3)],
  ['Not enough data', among(2)],
  ['Prices could not be read yet', []],
])('the benefit reads "%s"', async (text, comparisons) => {
  await show(<BenefitLine complex={SALE.complex} />, { comparisons });
  expect(screen.getByText(text)).toBeVisible();
});
