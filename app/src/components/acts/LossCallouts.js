import { WATCH_EVENTS } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { selectLosses } from '../../store/acts';
import { selectTimeline } from '../../store/content';
import { ActionButton, Callout } from '../common';

function LossCallout({ loss: { complexId, isRemoved, isHeld, events } }) {
  const { t } = useWords();
  const act = useAct(complexId);
  const name = useSelector((state) => selectTimeline(state, complexId)?.complex.name ?? complexId);
  const switches = WATCH_EVENTS.filter((event) => events.includes(event))
    .map((event) => t(`watchlist.event.${event}`))
    .join(', ');
  const state = isHeld ? 'held' : 'ended';
  return (
    <Callout
      testID="loss"
      tone="warning"
      icon="phone-portrait-outline"
      title={t(isRemoved ? 'acts.loss.removed' : 'acts.loss.switched', { name, switches })}
      text={t(`acts.loss.${state}.text`)}
    >
      <ActionButton
        label={t(`acts.loss.${state}.keep`)}
        onPress={() => act({ type: isHeld ? 'keepLoss' : 'undoLoss' })}
      />
      <ActionButton
        kind="quiet"
        label={t(`acts.loss.${state}.accept`)}
        onPress={() => act({ type: 'acceptLoss' })}
      />
    </Callout>
  );
}

/** What other devices took away, until the user answers. `complexId` limits it to one complex. */
export const LossCallouts = ({ complexId }) =>
  useSelector(selectLosses)
    .filter((loss) => !complexId || loss.complexId === complexId)
    .map((loss) => <LossCallout key={loss.complexId} loss={loss} />);
