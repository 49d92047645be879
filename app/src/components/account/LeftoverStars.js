import { useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { selectLeftoverStars, selectQueueingCount } from '../../store/watch';
import { ActionButton, Callout } from '../common';

/** Says what became of an earlier account's stars. Only the user ever takes them off the device. */
export function LeftoverStars() {
  const { t } = useWords();
  const act = useAct();
  const count = useSelector(selectLeftoverStars).length;
  const queueing = useSelector(selectQueueingCount);
  if (!count) return null;

  const edits = !queueing ? 'stay' : queueing < count ? 'someReach' : 'reach';
  const text = `${t('account.leftover')} ${t(`account.leftoverEdits.${edits}`, { queueing })}`;
  return (
    <Callout title={t('account.leftoverTitle', { count })} text={text}>
      <ActionButton
        kind="outlined"
        label={t('account.removeLeftover')}
        onPress={() => act({ type: 'removeLeftovers' })}
      />
    </Callout>
  );
}
