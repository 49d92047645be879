import { STAGES, isApplication } from '../records/index.js';
import { DAY, HOUR, eachDay, holidayName, kstInstant, kstIso, weekdayOf } from '../time/index.js';

// True of 청약홈 only: LH and SH often close at 16:00, before a 16:30 alert.
const STANDARD_HOURS = { open: '09:00', close: '17:30' };
// 16:00 is the earliest usual closing time.
const ASSUMED_HOURS = { open: '10:00', close: '16:00' };

const TEXT_MESSAGE_TIME = '08:00';
// Announcements print the text message's hour. The 00:00 posting is 청약홈's custom.
const OFFERS_WITH_MIDNIGHT_WINNERS = [
  'ranked',
  'convertibleRental',
  'unranked',
  'remaining',
  'random',
];

const interval = (start, end) => ({ start: kstIso(start), end: kstIso(end) });

// Only where a source says so: about a quarter of real contract periods include a day off.
const CLOSED_DAYS = {
  saturday: (day) => weekdayOf(day) === 6,
  sunday: (day) => weekdayOf(day) === 0,
  holiday: (day) => holidayName(day) !== null,
};

/** A period printed for closed days alone keeps them: its dates are the more exact word. */
function openDays({ from, to, closedOn = [] }) {
  const days = eachDay(from, to);
  const open = days.filter((day) => !closedOn.some((kind) => CLOSED_DAYS[kind](day)));
  return open.length ? open : days;
}

function toSlots(period, { open, close, continuous, lunch }) {
  const { from, to } = period;
  if (continuous) return [interval(kstInstant(from, open), kstInstant(to, close))];
  // prettier-ignore
  const parts = lunch ? [[open, lunch.start], [lunch.end, close]] : [[open, close]];
  return openDays(period).flatMap((day) =>
    parts.map(([start, end]) => interval(kstInstant(day, start), kstInstant(day, end))),
  );
}

function windowFields(period, onApplyhome) {
  const isStandard = isApplication(period) && onApplyhome;
  const hours = period.hours ?? (isStandard ? STANDARD_HOURS : ASSUMED_HOURS);
  const hasSlots = !isApplication(period) || period.closedOn?.length > 0;
  const slots = hasSlots ? toSlots(period, hours) : [];
  return {
    startAt: slots[0]?.start ?? kstIso(kstInstant(period.from, hours.open)),
    endAt: slots.at(-1)?.end ?? kstIso(kstInstant(period.to, hours.close)),
    dailyWindowStart: hours.continuous ? null : hours.open,
    dailyWindowEnd: hours.continuous ? null : hours.close,
    slots,
    hours: period.hours ? 'stated' : isStandard ? 'standard' : 'assumed',
  };
}

function winnerFields({ from, time }, atMidnight) {
  const start = kstInstant(from, time);
  const textMessage = kstInstant(from, TEXT_MESSAGE_TIME);
  const end = time ? start + HOUR : atMidnight ? textMessage : start + DAY;
  return {
    startAt: kstIso(start),
    endAt: kstIso(end),
    smsAt: atMidnight ? kstIso(textMessage) : null,
    hours: time ? 'stated' : atMidnight ? 'standard' : 'assumed',
  };
}

const shortlistFields = (shortlist) => ({
  shortlistAt: shortlist ? kstIso(kstInstant(shortlist.day, shortlist.time)) : null,
  shortlistHours: shortlist ? (shortlist.time ? 'stated' : 'assumed') : null,
});

const defaultCategory = (stage) =>
  ['priority1', 'priority2'].includes(stage) ? 'general' : 'none';

/**
 * Turns what the sources say into ScheduleItems, adding clock times where only dates are known.
 *
 * A period is `{stage, from, to?, supplyCategory?, audience?, channel?, page?}` with, where stated:
 * - `hours: {open, close, continuous?, lunch?: {start, end}}` for a window;
 * - `closedOn`, a list of `saturday`, `sunday` and `holiday`, for days that a source leaves out;
 * - `time` for the winner announcement;
 * - `shortlist: {day, time?}` for documents, or for another stage while those have no dates.
 *
 * An item's id never holds a date or time, so it survives a correction.
 */
export function buildSchedule({ id: complexId, offer, applySite }, periods) {
  const onApplyhome = applySite === 'applyhome';
  const atMidnight = onApplyhome && OFFERS_WITH_MIDNIGHT_WINNERS.includes(offer);
  const lacksDocuments = offer === 'ranked' && !periods.some(({ stage }) => stage === 'documents');
  const isShortlistPlaced = periods.some(
    ({ stage, shortlist }) => stage === 'documents' && shortlist,
  );
  const uses = new Map();

  const items = periods.map((period) => {
    const { stage, audience = null, channel = null, page = null } = period;
    const supplyCategory = period.supplyCategory ?? defaultCategory(stage);
    const name = [complexId, stage, stage === 'special' && supplyCategory, audience, channel]
      .filter(Boolean)
      .join(':');
    uses.set(name, (uses.get(name) ?? 0) + 1);
    const isWinner = stage === 'winnerAnnounce';
    return {
      id: uses.get(name) === 1 ? name : `${name}:${uses.get(name)}`,
      complexId,
      stage,
      supplyCategory,
      dailyWindowStart: null,
      dailyWindowEnd: null,
      smsAt: null,
      slots: [],
      audience,
      channel,
      page,
      ...shortlistFields(isShortlistPlaced && stage !== 'documents' ? null : period.shortlist),
      documentsExpected: isWinner && lacksDocuments,
      ...(isWinner
        ? winnerFields(period, atMidnight)
        : windowFields({ ...period, to: period.to ?? period.from }, onApplyhome)),
    };
  });
  return items.sort(
    (a, b) =>
      Date.parse(a.startAt) - Date.parse(b.startAt) ||
      STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage),
  );
}
