import { countMoreToday, describeTurn } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectStarTurns } from '../../store/turns';
import { ActionButton, Body, Card, Note, Row, Strong, Touchable } from '../common';

const Lifted = styled(Card).attrs({ $gap: 'hair' })(({ theme }) => ({
  padding: `${theme.space.lg}px ${theme.gutter}px`,
  boxShadow: '0 3px 10px #0f172a24',
}));

/** The most pressing turn among the starred complexes. */
export function YourNextTurn() {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const navigation = useNavigation();
  const openComplex = useOpenComplex();
  const stars = useSelector((state) => selectStarTurns(state, now));
  const [first] = stars;

  if (!first?.turn) {
    return (
      <Lifted>
        <Note>{t('calendar.nextTurn')}</Note>
        <Body>{t(first ? 'calendar.noTurnLeft' : 'calendar.starToSee')}</Body>
      </Lifted>
    );
  }
  const { complex } = first.timeline;
  const { label, when, countdown, isUrgent, hitch } = describeTurn(words, first.turn, first, now);
  const count = countMoreToday(stars.flatMap(({ turn }) => turn ?? []));
  return (
    <Lifted testID="your-next-turn">
      <Touchable onPress={() => openComplex(complex.id)}>
        <Row $spread $wrap $rowGap="none">
          <Note>{t('calendar.nextTurn')}</Note>
          <Strong $color={isUrgent ? 'danger' : 'link'}>{countdown}</Strong>
        </Row>
        <Strong numberOfLines={2}>{complex.name}</Strong>
        {hitch && (
          <Body $bold $tone="danger">
            {hitch}
          </Body>
        )}
        <Body>{`${label} · ${when}`}</Body>
      </Touchable>
      {count > 0 && (
        <ActionButton
          kind="quiet"
          label={t('calendar.moreToday', { count })}
          onPress={() => navigation.navigate('Watchlist')}
        />
      )}
    </Lifted>
  );
}
