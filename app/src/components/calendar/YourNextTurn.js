import { describeTurn } from '@aptcal/core';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useFindTurn } from '../../hooks/useFindTurn';
import { useWords } from '../../hooks/useWords';
import { selectStarredTimelines } from '../../store/content';
import { Body, Card, Note, Row, Strong, Touchable } from '../common';

const Lifted = styled(Card)({ gap: 2, padding: '10px 14px', boxShadow: '0 3px 10px #0f172a24' });

/** The soonest turn among the starred complexes. */
export function YourNextTurn() {
  const words = useWords();
  const now = useNow();
  const findTurn = useFindTurn();
  const openComplex = useOpenComplex();
  const starred = useSelector(selectStarredTimelines);
  const [soonest] = starred
    .map((timeline) => ({ timeline, turn: findTurn(timeline, now) }))
    .filter(({ turn }) => turn)
    .sort((a, b) => a.turn.at - b.turn.at);

  if (!soonest) {
    return (
      <Lifted>
        <Note>{words.t('calendar.nextTurn')}</Note>
        <Body>{words.t(starred.length ? 'calendar.noTurnLeft' : 'calendar.starToSee')}</Body>
      </Lifted>
    );
  }
  const { complex } = soonest.timeline;
  const { label, when, countdown, isUrgent } = describeTurn(
    words,
    soonest.turn,
    soonest.timeline,
    now,
  );
  return (
    <Touchable testID="your-next-turn" onPress={() => openComplex(complex.id)}>
      <Lifted>
        <Row $spread $wrap $rowGap="none">
          <Note>{words.t('calendar.nextTurn')}</Note>
          <Strong $color={isUrgent ? 'danger' : 'link'}>{countdown}</Strong>
        </Row>
        <Strong numberOfLines={2}>{complex.name}</Strong>
        <Body>{`${label} · ${when}`}</Body>
      </Lifted>
    </Touchable>
  );
}
