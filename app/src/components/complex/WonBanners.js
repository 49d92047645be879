import { describeDuty, missWarning } from '@aptcal/core';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { selectAllProgress } from '../../store/preferences';
import { selectStarTurns } from '../../store/turns';
import { Body, Card, Note, Row, Touchable } from '../common';

// It stands above lists, whose first rows must stay in view.
const Slim = styled(Card).attrs({ $tone: 'danger', $gap: 'hair' })(({ theme }) => ({
  padding: `${theme.space.md}px ${theme.gutter}px`,
}));

function WonBanner({ timeline, turn, now }) {
  const words = useWords();
  const openComplex = useOpenComplex();
  const { complex } = timeline;
  const progress = useProgress(complex.id);
  const { hitch, title, left, text } = describeDuty(words, turn, timeline, now, progress);
  const isMissable = left && complex.status !== 'cancelled';
  const warning = [text, isMissable && missWarning(words, complex)].filter(Boolean).join(' ');
  return (
    <Touchable testID="won-banner" onPress={() => openComplex(complex.id)}>
      <Slim>
        {hitch && (
          <Body $bold $tone="danger">
            {hitch}
          </Body>
        )}
        <Row $spread $wrap $rowGap="none">
          <Body $bold $tone="danger">
            {title}
          </Body>
          {left && (
            <Note $bold $tone="danger">
              {left}
            </Note>
          )}
        </Row>
        <Note $tone="danger">
          <Note $bold $tone="danger">
            {complex.name}
          </Note>
          {warning && ` · ${warning}`}
        </Note>
      </Slim>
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
