// LH's schedule block. Sales have a row for each applicant group, rentals for each estate.
import { closingDay, closingTime, kstInstant } from '#core';
import { cellError, dayIn, parseDayCell, cleanText } from '../facts/cells.js';
import {
  agreedOrNamed,
  checkedRange,
  periodIn,
  parseRange,
  uniquePeriods,
} from '../facts/periods.js';
import { classifyWindow } from '../facts/titles.js';

const SPECIAL_GROUP = /특별|기관추천|신생아|사전청약/;
const GROUP_CATEGORIES = {
  신혼: 'newlywed',
  생애최초: 'firstTime',
  다자녀: 'multiChild',
  신생아: 'newborn',
};
const MOMENT = /^([\d.-]{8,10})(?: ((?:[01]\d|2[0-3]):[0-5]\d|24:00)(?::\d\d)?)?$/;

/** `{day, time}` from `2026.11.02 10:00`, or null for an empty text. */
function momentIn(text, row, field) {
  if (text === '') return null;
  const [, date = '', time] = text.match(MOMENT) ?? [];
  if (!dayIn(date)) throw cellError(row, field, 'a date and time');
  return { day: dayIn(date), time };
}

function statedWindow(row) {
  const [opening, closing = ''] = cleanText(row.ACP_DTTM).split(/ ?~ ?/);
  const momentInCell = (field) => momentIn(cleanText(row[field]), row, field);
  const start = momentIn(opening, row, 'ACP_DTTM') ?? momentInCell('UST_ACP_ST_DTTM');
  const end = momentIn(closing, row, 'ACP_DTTM') ?? momentInCell('UST_ACP_CLSG_DTTM');
  if (!start || !end) return null;
  if (!start.time || !end.time) return checkedRange(start.day, end.day);

  const endsAt = kstInstant(end.day, end.time);
  if (endsAt <= kstInstant(start.day, start.time)) {
    throw new Error(`the application closes at ${end.day} ${end.time}, before it opens`);
  }
  const range = checkedRange(start.day, closingDay(endsAt));
  const [open, close] = [start.time, closingTime(endsAt)];
  // The site stays open overnight, and an office does not.
  const isAtOffice = /^(현장|방문)\s?접수$/.test(cleanText(row.RMK)) && open < close;
  return { ...range, hours: { open, close, continuous: range.from < range.to && !isAtOffice } };
}

const parseWindow = (row) =>
  statedWindow(row) ??
  parseRange(row, 'SBSC_ACP_ST_DT', 'SBSC_ACP_CLSG_DT') ??
  parseRange(row, 'ACP_ST_DT', 'ACP_ED_DT');

function groupFields(audience, isSale) {
  if (SPECIAL_GROUP.test(audience)) {
    const word = Object.keys(GROUP_CATEGORIES).find((each) => audience.includes(each));
    return { stage: 'special', supplyCategory: GROUP_CATEGORIES[word] ?? 'none', audience };
  }
  const stage = /2 ?순위/.test(audience) ? 'priority2' : classifyWindow(audience, isSale);
  return { stage, audience };
}

function parseShortlist(row) {
  const day = parseDayCell(row, 'PPR_SBM_OPE_ANC_DT');
  return day && { shortlist: { day } };
}

const shortlistDocuments = (row) => parseRange(row, 'PPR_ACP_ST_DT', 'PPR_ACP_CLSG_DT');

const documentPeriods = (row) => [
  ...periodIn(shortlistDocuments(row), { stage: 'documents', ...parseShortlist(row) }),
  ...periodIn(parseRange(row, 'PZWR_PPR_SBM_ST_DT', 'PZWR_PPR_SBM_ED_DT'), { stage: 'documents' }),
];

/** Where the document dates come only with the shortlist, its day is the one warning there is. */
const winnerPeriods = (row) =>
  periodIn(parseRange(row, 'PZWR_ANC_DT'), {
    stage: 'winnerAnnounce',
    ...(!shortlistDocuments(row) && parseShortlist(row)),
  });

/** With no winner day either, the window carries it. */
const windowPeriods = (row, fields) =>
  periodIn(parseWindow(row), {
    ...fields,
    ...(!shortlistDocuments(row) && !winnerPeriods(row).length && parseShortlist(row)),
  });

const applicantGroup = (row) => cleanText(row.HS_SBSC_ACP_TRG_CD_NM);

export function lhPeriods(rows, { title, isSale }) {
  const stageFrom = (periodsOf, among = rows) =>
    agreedOrNamed(
      among.map((row) => ({
        audience: applicantGroup(row) || cleanText(row.SBD_LGO_NM) || null,
        periods: periodsOf(row),
      })),
    );
  const byGroup = rows
    .filter(applicantGroup)
    .flatMap((row) => windowPeriods(row, groupFields(applicantGroup(row), isSale)));
  return [
    ...uniquePeriods(byGroup),
    ...stageFrom(
      (row) => windowPeriods(row, { stage: classifyWindow(title, isSale) }),
      rows.filter((row) => !applicantGroup(row)),
    ),
    ...stageFrom(documentPeriods),
    ...stageFrom(winnerPeriods),
    ...stageFrom((row) =>
      periodIn(parseRange(row, 'CTRT_ST_DT', 'CTRT_ED_DT'), { stage: 'contract' }),
    ),
  ];
}
