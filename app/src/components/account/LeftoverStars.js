import { useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { selectIsQueueingSignedOut, selectLeftoverStars } from '../../store/watch';
import { ActionButton, Callout } from '../common';

/** Says what became of an earlier account's stars. Only the user ever takes them off the device. */
export function LeftoverStars() {
  const { t } = useWords();
  const act = useAct();
  const count = useSelector(selectLeftoverStars).length;
  const isQueueing = useSelector(selectIsQueueingSignedOut);
  if (!count) return null;

  const text = [t('account.leftover'), isQueueing && t('account.leftoverEdits')];
  return (
    <Callout title={t('account.leftoverTitle', { count })} text={text.filter(Boolean).join(' ')}>
      <ActionButton
        kind="outlined"
        label={t('account.removeLeftover')}
        onPress={() => act({ type: 'removeLeftovers' })}
      />
    </Callout>
  );
}
