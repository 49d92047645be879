import { missPenaltyOf } from '@aptcal/core';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectStarredEntries } from '../../store/content';
import { selectProgress } from '../../store/preferences';
import { describeDuty } from '../../utils/describeDuty';
import { Body, Callout, Touchable } from '../common';

function WonBanner({ entry }) {
  const words = useWords();
  const now = useNow();
  const openComplex = useOpenComplex();
  const { complex } = entry;
  const progress = useSelector((state) => selectProgress(state, complex.id));
  const { title, left, text } = describeDuty(words, entry, progress, now);
  return (
    <Touchable testID="won-banner" onPress={() => openComplex(complex.id)}>
      <Callout
        tone="danger"
        title={title}
        text={[complex.name, left].filter(Boolean).join(' · ')}
        $gap={4}
      >
        <Body $tone="danger">
          {[text, left && words.t(`complex.miss.${missPenaltyOf(complex).kind}`)]
            .filter(Boolean)
            .join(' ')}
        </Body>
      </Callout>
    </Touchable>
  );
}

const selectWonEntries = (state) =>
  selectStarredEntries(state).filter(
    ({ complex }) => selectProgress(state, complex.id).status === 'won',
  );

/** The contract-miss warning of each won complex, for the top of a list. */
export function WonBanners() {
  const won = useSelector(selectWonEntries, shallowEqual);
  return won.map((entry) => <WonBanner key={entry.complex.id} entry={entry} />);
}
