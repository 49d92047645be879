import { MAX_STARS } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { restoreStar, selectWatchItem, starComplex, unstarComplex } from '../store/watch';
import { showToast } from '../utils/showToast';
import { useStarFeedback } from './useStarFeedback';
import { useWords } from './useWords';

/** A complex's star. `star` says which alerts it brings, and `unstar` offers an undo. */
export function useStar(complexId) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const watchItem = useSelector((state) => selectWatchItem(state, complexId));
  const tellOfAlerts = useStarFeedback();

  /** Resolves to whether there was room for the star. */
  async function add(thunk) {
    const isAdded = (await dispatch(thunk)) !== false;
    if (!isAdded) showToast(t('watchlist.full', { count: MAX_STARS }), { tone: 'danger' });
    return isAdded;
  }

  async function star() {
    if (!watchItem && (await add(starComplex(complexId)))) tellOfAlerts(complexId);
  }

  function unstar() {
    dispatch(unstarComplex(complexId));
    const undo = { label: t('common.undo'), onPress: () => add(restoreStar(watchItem)) };
    showToast(t('watchlist.removed'), { action: undo });
  }

  return { watchItem, star, unstar };
}
