import { describeDuty, missWarning } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectAllProgress } from '../../store/preferences';
import { selectStarTurns } from '../../store/turns';
import { Body, Callout, Touchable } from '../common';

function WonBanner({ timeline, turn, now }) {
  const words = useWords();
  const openComplex = useOpenComplex();
  const { complex } = timeline;
  const { hitch, title, left, text } = describeDuty(words, turn, timeline, now);
  const isMissable = left && complex.status !== 'cancelled';
  return (
    <Touchable testID="won-banner" onPress={() => openComplex(complex.id)}>
      <Callout
        tone="danger"
        title={hitch ?? title}
        text={[complex.name, hitch && title, left].filter(Boolean).join(' · ')}
        $gap="xs"
      >
        <Body $tone="danger">
          {[text, isMissable && missWarning(words, complex)].filter(Boolean).join(' ')}
        </Body>
      </Callout>
    </Touchable>
  );
}

/** The contract-miss warning of each won complex, for the top of a list. */
export function WonBanners() {
  const now = useNow();
  const progress = useSelector(selectAllProgress);
  return useSelector((state) => selectStarTurns(state, now))
    .filter(({ timeline }) => progress[timeline.complex.id]?.status === 'won')
    .map((star) => <WonBanner key={star.timeline.complex.id} {...star} now={now} />);
}
