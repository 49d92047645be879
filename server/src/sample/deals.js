// Invented deals around the invented sales. Each is tied to a fixed day.
import { locateAddress } from '#core';
import { DAILY_NOTICES, WEEKLY_NOTICES } from './templates.js';

const NEIGHBOURS = ['예시마을 1단지', '보기드문 타운', '가상숲 2차'];
const BUILD_YEARS = [2023, 2008, 2021];
const DEAL_DAYS = [6, 19];
// Its sales are left with two deals in any twelve months, which is too few for an estimate.
const QUIET_DONG = '불당동';
const QUIET_MONTHS = [3, 9];

const MARKETS = [...WEEKLY_NOTICES, ...DAILY_NOTICES]
  .filter(({ feed, homes }) => homes?.length > 0 && !feed.endsWith('Rental'))
  .map(({ feed, place, homes }, index) => ({
    ...locateAddress(place),
    operation: feed === 'officetel' ? 'getRTMSDataSvcOffiTrade' : 'getRTMSDataSvcAptTrade',
    homes,
    // Most sales are cheaper than their neighbours, and some are dearer.
    markup: [1.22, 1.12, 0.94][index % 3],
  }));

function dealDaysIn({ dong }, month) {
  if (dong !== QUIET_DONG) return DEAL_DAYS;
  return QUIET_MONTHS.includes(month) ? DEAL_DAYS.slice(0, 1) : [];
}

/** The quiet dong trades only its commonest size. */
const tradedHomes = ({ dong, homes }) =>
  dong === QUIET_DONG ? homes.toSorted((a, b) => b[1] - a[1]).slice(0, 1) : homes;

function dealRow({ dong, markup }, [area, , price], [dealYear, dealMonth, dealDay]) {
  const turn = dealYear + dealMonth * 5 + dealDay;
  return {
    aptNm: NEIGHBOURS[turn % NEIGHBOURS.length],
    umdNm: dong,
    excluUseAr: (area - (turn % 4) * 0.37).toFixed(2),
    dealAmount: Math.round((price * (markup + ((turn % 7) - 3) / 100)) / 100) * 100,
    buildYear: BUILD_YEARS[turn % NEIGHBOURS.length],
    floor: 2 + (turn % 17),
    dealYear,
    dealMonth,
    dealDay,
  };
}

/** The rows of one query for deals. */
export function sampleDealRows(operation, { LAWD_CD, DEAL_YMD }, today) {
  const [year, month] = [DEAL_YMD.slice(0, 4), DEAL_YMD.slice(4)].map(Number);
  const hasCome = (day) => DEAL_YMD * 100 + day <= Number(today.replaceAll('-', ''));
  return MARKETS.filter(
    (market) => market.operation === operation && market.codes[0] === LAWD_CD,
  ).flatMap((market) =>
    dealDaysIn(market, month)
      .filter(hasCome)
      .flatMap((day) =>
        tradedHomes(market).map((home) => dealRow(market, home, [year, month, day])),
      ),
  );
}
