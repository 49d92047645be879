import { countMoreToday, describeTurn } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectStarTurns } from '../../store/turns';
import { Body, Card, Note, Row, Strong, Touchable } from '../common';

const Lifted = styled(Card).attrs({ $gap: 'none' })(({ theme }) => ({
  padding: `${theme.space.lg}px ${theme.gutter}px`,
  boxShadow: '0 3px 10px #0f172a24',
}));
const Halves = styled(Row).attrs({ $wrap: true, $gap: 'lg' })({ alignItems: 'stretch' });
const Turn = styled(Touchable)({ flexGrow: 100, flexShrink: 1, flexBasis: 170 });
const Line = styled(Row).attrs({ $spread: true, $wrap: true, $rowGap: 'none' })({
  alignItems: 'baseline',
});
const MoreToday = styled(Touchable)(({ theme }) => ({
  flexGrow: 1,
  minWidth: theme.touchTarget,
  minHeight: theme.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
  padding: theme.space.sm,
  borderRadius: theme.radius.control,
  backgroundColor: theme.tones.danger.fill,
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
      <Halves>
        <Turn onPress={() => openComplex(complex.id)}>
          <Line>
            <Note>{t('calendar.nextTurn')}</Note>
            <Strong $color={isUrgent ? 'danger' : 'link'}>{countdown}</Strong>
          </Line>
          {hitch && (
            <Body $bold $tone="danger">
              {hitch}
            </Body>
          )}
          <Line>
            <Strong>{complex.name}</Strong>
            <Note $color="body">{`${label} · ${when}`}</Note>
          </Line>
        </Turn>
        {count > 0 && (
          <MoreToday onPress={() => navigation.navigate('Watchlist')}>
            <Note $bold $center $tone="danger">
              {t('calendar.moreToday', { count })}
            </Note>
          </MoreToday>
        )}
      </Halves>
    </Lifted>
  );
}
