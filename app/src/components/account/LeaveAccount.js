import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { deleteAccount, selectOutbox, signOut } from '../../store/watch';
import { showToast } from '../../utils/showToast';
import { Card, ConfirmSheet, Divider, LinkRow } from '../common';
import { failureText } from './wording';

export function LeaveAccount() {
  const words = useWords();
  const { t } = words;
  const dispatch = useDispatch();
  const hasUnsent = useSelector(selectOutbox).length > 0;
  // `signOut`, `delete`, or `deleting` once that is confirmed.
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const leave = () => dispatch(signOut());

  async function confirmDeletion() {
    setAsking('deleting');
    try {
      const isDeleted = await dispatch(deleteAccount());
      if (isDeleted) showToast(t('account.deleted'));
      else showToast(t('account.notDeleted'), { tone: 'danger' });
    } catch (error) {
      showToast(`${t('account.deleteFailed')} ${failureText(words, error)}`, { tone: 'danger' });
    } finally {
      close();
    }
  }

  return (
    <Card>
      <LinkRow
        icon="log-out-outline"
        label={t('account.signOut')}
        hint={t('account.signOutHint')}
        onPress={hasUnsent ? () => setAsking('signOut') : leave}
      />
      <Divider />
      <LinkRow
        danger
        icon="trash-outline"
        label={t('account.delete')}
        hint={t('account.deleteHint')}
        onPress={() => setAsking('delete')}
      />
      {asking === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOut')}
          text={t('account.signOutUnsent')}
          confirmLabel={t('account.signOut')}
          onConfirm={leave}
          onClose={close}
        />
      )}
      {['delete', 'deleting'].includes(asking) && (
        <ConfirmSheet
          title={t('account.delete')}
          text={t('account.deleteText')}
          confirmLabel={t(asking === 'deleting' ? 'account.deleting' : 'account.deleteConfirm')}
          busy={asking === 'deleting'}
          onConfirm={confirmDeletion}
          onClose={close}
        />
      )}
    </Card>
  );
}
