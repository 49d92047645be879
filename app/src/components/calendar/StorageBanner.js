import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import {
  abandonUnreadableStorage,
  retryStorage,
  selectHasUnsavedChanges,
  selectIsStorageUnreadable,
} from '../../store/persistence/storageSlice';
import { ActionButton, Callout, ConfirmSheet } from '../common';

export function StorageBanner() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const isUnreadable = useSelector(selectIsStorageUnreadable);
  const isUnsaved = useSelector(selectHasUnsavedChanges);
  const [isConfirming, setConfirming] = useState(false);
  if (!isUnreadable && !isUnsaved) return null;

  const problem = isUnreadable ? 'unreadable' : 'unsaved';
  function abandon() {
    setConfirming(false);
    dispatch(abandonUnreadableStorage());
  }
  return (
    <Callout
      role="alert"
      tone="danger"
      title={t(`calendar.storage.${problem}`)}
      text={t(`calendar.storage.${problem}Help`)}
    >
      <ActionButton
        kind="danger"
        label={t('common.retry')}
        onPress={() => dispatch(retryStorage())}
      />
      {isUnreadable && (
        <ActionButton
          kind="quiet"
          label={t('calendar.storage.abandon')}
          onPress={() => setConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('calendar.storage.abandon')}
          text={t('calendar.storage.abandonHelp')}
          confirmLabel={t('calendar.storage.abandon')}
          onConfirm={abandon}
          onClose={() => setConfirming(false)}
        />
      )}
    </Callout>
  );
}
