// The alert rules once more, from their wording and on the served text of the records. It shares no
// code with the planner, so that the two can only agree by both being right.
const HOUR = 3_600_000;

const instant = (day, time) => Date.parse(`${day}T${time}:00+09:00`);
const dayOf = (at) => new Date(at + 9 * HOUR).toISOString().slice(0, 10);
const clock = (at) => new Date(at + 9 * HOUR).toISOString().slice(11, 16);
const shifted = (day, count) => dayOf(instant(day, '12:00') + count * 24 * HOUR);
const nineOn = (day) => instant(day, '09:00');

function read(item) {
  const [start, drawnEnd] = [Date.parse(item.startAt), Date.parse(item.endAt)];
  const [first, last] = [dayOf(start), dayOf(drawnEnd - 1)];
  const isAssumed = item.hours === 'assumed';
  const mayEndAtNoon = isAssumed && item.stage === 'contract' && first === last;
  const end = mayEndAtNoon ? instant(last, '12:00') : drawnEnd;
  const until = isAssumed ? instant(shifted(last, 1), '00:00') : end;
  return { ...item, start, end, first, last, isAssumed, until };
}

const dutyTimes = ({ first, last, end }) => [nineOn(shifted(first, -1)), nineOn(last), end - HOUR];

/**
 * Every `{at, until, says?}` that a star is owed, where `says` is a time that its text must give.
 * `choices` is `{events, status, appointments, dayBeforeOn, atEndOn, winnerAlert}`.
 */
export function owedAlerts(schedule, choices) {
  const { events, status, appointments = [], dayBeforeOn, atEndOn, winnerAlert } = choices;
  if (['notApplied', 'notSelected', 'signed'].includes(status)) return [];
  const items = schedule.map(read);
  const contracts = items.filter(({ stage }) => stage === 'contract');
  const isWon = status === 'won';
  const hasResult = isWon || status === 'reserve';
  const owed = appointments.flatMap((until) =>
    [nineOn(shifted(dayOf(until), -1)), until - HOUR].map((at) => ({
      at,
      until,
      says: clock(until),
    })),
  );

  for (const item of items) {
    const { stage, start, end, first, last, isAssumed } = item;
    const owe = (isOn, at, more) => isOn && owed.push({ at, until: item.until, ...more });
    const closing = { says: clock(end).replace('00:00', '24:00') };

    if (stage === 'contract' || stage === 'documents') {
      if (!events.includes('contractStart')) continue;
      owe(dayBeforeOn || isWon, nineOn(shifted(first, -1)), closing);
      owe(atEndOn || isWon, end - HOUR, closing);
      owe((atEndOn || isWon) && nineOn(last) < end - HOUR, nineOn(last), closing);
      for (let day = first; isWon && day < last; day = shifted(day, 1)) {
        owe(day <= shifted(first, 2) || day >= shifted(last, -2), nineOn(day), closing);
      }
    } else if (stage === 'winnerAnnounce') {
      const untilSigning = (day) => ({
        until: Math.max(instant(shifted(day, 1), '00:00'), ...contracts.map((c) => c.until)),
      });
      const hints = item.documentsExpected && events.includes('contractStart');
      const dayAfter = shifted(first, 1);
      owe(hints && (dayBeforeOn || isWon), nineOn(dayAfter), untilSigning(dayAfter));
      if (hasResult || !events.includes('winner')) continue;
      const result = untilSigning(first);
      owe(dayBeforeOn, nineOn(shifted(first, -1)), result);
      if (isAssumed) {
        const sameDay = contracts.flatMap(dutyTimes).filter((at) => dayOf(at) === first);
        owe(atEndOn, Math.min(instant(first, '17:00'), ...sameDay) - HOUR, result);
      } else {
        const isMidnight = item.hours === 'standard';
        const text = isMidnight && { says: '08:00' };
        owe(atEndOn && !(isMidnight && winnerAlert === 'morning'), start, { ...result, ...text });
        owe(atEndOn && isMidnight && winnerAlert !== 'midnight', instant(first, '08:00'), result);
      }
    } else if (!hasResult) {
      const [starts, ends] = [events.includes('appStart'), events.includes('appEnd')];
      owe(starts && dayBeforeOn, nineOn(shifted(first, -1)));
      owe(starts && atEndOn, isAssumed ? nineOn(first) : start);
      owe(ends && dayBeforeOn, nineOn(shifted(last, -1)), closing);
      owe(ends && atEndOn, end - HOUR, closing);
    }
  }
  return owed;
}
