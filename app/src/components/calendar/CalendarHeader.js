import { kstDay, kstTime } from '@aptcal/core';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { Body, Column, IconButton, Row, Title, Touchable } from '../common';

const Band = styled.View(({ theme, $top }) => ({
  backgroundColor: theme.colors.primaryFill,
  padding: `${$top + 10}px 4px 8px 16px`,
}));
const TodayButton = styled(Touchable)(({ theme }) => ({
  minWidth: theme.touchTarget,
  minHeight: theme.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
}));

// The header never scrolls away, so at full scale it would take half of a small screen.
const MOST_SCALE = 1.2;

function Clock() {
  const { format } = useWords();
  const now = useNow();
  return (
    <Body
      $color="onFill"
      maxFontSizeMultiplier={MOST_SCALE}
    >{`${format.day(kstDay(now))} · ${kstTime(now)} KST`}</Body>
  );
}

export function CalendarHeader({ month, onPage, onToday }) {
  const { t, format } = useWords();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Band $top={top}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row $gap="none">
        <Column $grow $gap="none">
          <Title $color="onFill" maxFontSizeMultiplier={MOST_SCALE} aria-live="polite">
            {format.month(month)}
          </Title>
          <Clock />
        </Column>
        <IconButton
          repeats
          icon="chevron-back"
          color="onFill"
          label={t('calendar.previous')}
          onPress={() => onPage(-1)}
        />
        <TodayButton onPress={onToday}>
          <Body $color="onFill" $bold maxFontSizeMultiplier={MOST_SCALE}>
            {t('calendar.today')}
          </Body>
        </TodayButton>
        <IconButton
          repeats
          icon="chevron-forward"
          color="onFill"
          label={t('calendar.next')}
          onPress={() => onPage(1)}
        />
      </Row>
    </Band>
  );
}
