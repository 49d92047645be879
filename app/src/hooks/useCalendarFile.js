import { useDispatch } from 'react-redux';
import { saveToCalendar } from '../store/calendarFile';
import { showToast } from '../utils/showToast';
import { useWords } from './useWords';

/** Returns a function that hands a timeline's steps to the user's calendar app. */
export function useCalendarFile() {
  const { t } = useWords();
  const dispatch = useDispatch();
  return (timeline) =>
    dispatch(saveToCalendar(timeline)).then(
      (count) => count || showToast(t('calendar.file.nothingLeft')),
      () => showToast(t('calendar.file.failed'), { tone: 'danger' }),
    );
}
