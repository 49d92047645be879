import { MAX_STARS } from '@aptcal/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../components/common';
import { restoreStar, selectWatchItem, starComplex, unstarComplex } from '../store/watch';
import { useStarFeedback } from './useStarFeedback';

/** A complex's star. `star` resolves to whether it is starred now, and `unstar` offers an undo. */
export function useStar(complexId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const watchItem = useSelector((state) => selectWatchItem(state, complexId));
  const tellOfAlerts = useStarFeedback();

  async function star() {
    if (watchItem) return true;
    if ((await dispatch(starComplex(complexId))) === false) {
      showToast(t('watchlist.full', { count: MAX_STARS }), { tone: 'danger' });
      return false;
    }
    tellOfAlerts(complexId);
    return true;
  }

  function unstar() {
    dispatch(unstarComplex(complexId));
    const undo = { label: t('common.undo'), onPress: () => dispatch(restoreStar(watchItem)) };
    showToast(t('watchlist.removed'), { action: undo });
  }

  return { watchItem, star, unstar };
}
