import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import {
  leftoverStarsRemoved,
  selectIsQueueingSignedOut,
  selectLeftoverStars,
} from '../../store/watch';
import { ActionButton, Callout, ConfirmSheet } from '../common';

/** Says what became of an earlier account's stars. Only the user ever takes them off the device. */
export function LeftoverStars() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const count = useSelector(selectLeftoverStars).length;
  const isQueueing = useSelector(selectIsQueueingSignedOut);
  const [isAsking, setIsAsking] = useState(false);
  if (!count) return null;

  function remove() {
    setIsAsking(false);
    dispatch(leftoverStarsRemoved());
  }

  const text = [t('account.leftover'), isQueueing && t('account.leftoverEdits')];
  return (
    <Callout title={t('account.leftoverTitle', { count })} text={text.filter(Boolean).join(' ')}>
      <ActionButton
        kind="outlined"
        label={t('account.removeLeftover')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('account.removeLeftover')}
          text={t('account.removeLeftoverText')}
          confirmLabel={t('account.remove')}
          onConfirm={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Callout>
  );
}
