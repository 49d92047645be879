import { addDays, kstDay, kstTime } from '@aptcal/core';
import { shallowEqual, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import {
  selectArmedInstants,
  selectComingAlerts,
  selectIsPermissionMissing,
  selectSilencers,
} from '../../store/alerts';
import { bareDay } from '../schedule/bareDay';

const SWITCHES = ['starSwitch', 'globalSwitch'];

const selectIsHeldBySwitch = (state, { complexId }, now) =>
  selectSilencers(state, complexId, now).some((cause) => SWITCHES.includes(cause));

function selectNextAlert(state, watchItem, now) {
  const [next] = selectComingAlerts(state, watchItem.complexId, now);
  const isHeld = selectIsHeldBySwitch(state, watchItem, now);
  if (!next) return { trouble: isHeld ? 'switchedOff' : null };
  if (selectIsPermissionMissing(state)) return { trouble: 'denied' };
  const at = Date.parse(next.fireAt);
  if (!selectArmedInstants(state).has(at)) return { at, trouble: 'notSet' };
  return { at, trouble: isHeld ? 'someOff' : null };
}

function shortInstant(words, at, now) {
  const [day, today] = [kstDay(at), kstDay(now)];
  const time = words.format.zoned(kstTime(at));
  if (day === today) return time;
  const isTomorrow = day === addDays(today, 1);
  return `${isTomorrow ? words.t('watchlist.nextAlert.tomorrow') : bareDay(words, day)} ${time}`;
}

/** A star's next alert as this device will give it: `when`, and any `trouble` that holds some back. */
export function useNextAlert(watchItem, now) {
  const words = useWords();
  const { at, trouble } = useSelector(
    (state) => selectNextAlert(state, watchItem, now),
    shallowEqual,
  );
  return {
    when: at ? shortInstant(words, at, now) : null,
    trouble: trouble && words.t(`watchlist.nextAlert.${trouble}`),
  };
}
