import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectTimeline } from '../../store/content';
import { markNoticesSeen, selectIsUnopened } from '../../store/searches';

/** Stands beside an open complex, and takes its NEW mark and its reminder away. */
export function SeenOnOpening({ complexId }) {
  const dispatch = useDispatch();
  // A notification in the tray may hold an id that has since been merged into another.
  const id = useSelector((state) => selectTimeline(state, complexId)?.complex.id);
  const isUnopened = useSelector((state) => selectIsUnopened(state, id));
  useEffect(() => {
    if (isUnopened) dispatch(markNoticesSeen([id]));
  }, [dispatch, id, isUnopened]);
  return null;
}
