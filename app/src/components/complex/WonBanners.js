import { describeDuty, workOutMissPenalty } from '@aptcal/core';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectStarredTimelines } from '../../store/content';
import { selectProgress } from '../../store/preferences';
import { Body, Callout, Touchable } from '../common';

function WonBanner({ timeline }) {
  const words = useWords();
  const now = useNow();
  const openComplex = useOpenComplex();
  const { complex } = timeline;
  const progress = useSelector((state) => selectProgress(state, complex.id));
  const { title, left, text } = describeDuty(words, timeline, progress, now);
  return (
    <Touchable testID="won-banner" onPress={() => openComplex(complex.id)}>
      <Callout
        tone="danger"
        title={title}
        text={[complex.name, left].filter(Boolean).join(' · ')}
        $gap="xs"
      >
        <Body $tone="danger">
          {[text, left && words.t(`message.miss.${workOutMissPenalty(complex).kind}`)]
            .filter(Boolean)
            .join(' ')}
        </Body>
      </Callout>
    </Touchable>
  );
}

const selectWonTimelines = (state) =>
  selectStarredTimelines(state).filter(
    ({ complex }) => selectProgress(state, complex.id).status === 'won',
  );

/** The contract-miss warning of each won complex, for the top of a list. */
export function WonBanners() {
  const won = useSelector(selectWonTimelines, shallowEqual);
  return won.map((timeline) => <WonBanner key={timeline.complex.id} timeline={timeline} />);
}
