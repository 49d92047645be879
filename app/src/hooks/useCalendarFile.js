import { useDispatch } from 'react-redux';
import { useOpenLink } from './useOpenLink';
import { useWords } from './useWords';

const calendarFileUrl =
  (complexIds, language) =>
  (dispatch, getState, { contentApi }) =>
    contentApi.calendarFileUrl(complexIds, language);

/** Hands the complexes' calendar file to the browser, which offers it to the calendar app. */
export function useCalendarFile() {
  const dispatch = useDispatch();
  const openLink = useOpenLink();
  const { language } = useWords();
  return (complexIds) => openLink(dispatch(calendarFileUrl(complexIds, language)));
}
