import { isFinished } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { progressChanged, selectProgress } from '../store/preferences';
import { showToast } from '../utils/showToast';
import { useStar } from './useStar';
import { useWords } from './useWords';

/** A complex's progress. Recording any stars the complex, since only a star has alerts. */
export function useProgress(complexId) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const progress = useSelector((state) => selectProgress(state, complexId));
  const { star } = useStar(complexId);

  function change(fields) {
    dispatch(progressChanged({ complexId, ...fields }));
    if (!isFinished(fields)) star();
  }

  function setStatus(status, fields) {
    change({ status, ...fields });
    if (!isFinished({ status })) return;
    const undo = () => dispatch(progressChanged({ complexId, status: progress.status }));
    showToast(t('complex.progress.alertsEnded'), {
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  return { progress, change, setStatus };
}
