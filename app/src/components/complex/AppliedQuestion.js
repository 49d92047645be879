import { stageLabel, withSegment } from '@aptcal/core';
import { useAct } from '../../hooks/useAct';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Sheet } from '../common';

/** Asked on the way back from the issuer's site. Only a yes changes anything. */
export function AppliedQuestion({ complex, windows, onClose }) {
  const words = useWords();
  const { t } = words;
  const act = useAct(complex.id);
  const { appliedItemIds } = useProgress(complex.id);
  function confirm(segment) {
    onClose();
    act({
      type: 'answer',
      status: 'applied',
      appliedItemIds: withSegment(appliedItemIds, segment, true),
    });
  }
  return (
    <Sheet title={t('complex.applied.title')} onClose={onClose}>
      <Body>{t('complex.applied.help')}</Body>
      {windows.map((segment) => (
        <ActionButton
          key={segment.id}
          kind={windows.length > 1 ? 'outlined' : 'filled'}
          label={t('complex.applied.yes', { window: stageLabel(words, segment, complex) })}
          onPress={() => confirm(segment)}
        />
      ))}
      <ActionButton kind="quiet" label={t('complex.applied.notYet')} onPress={onClose} />
    </Sheet>
  );
}
