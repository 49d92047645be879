import { kstDay, kstTime } from '@aptcal/core';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { Body, IconButton, Row, Title, Touchable } from '../common';

const Band = styled.View(({ theme, $top }) => ({
  backgroundColor: theme.colors.primaryFill,
  padding: `${$top + 8}px 4px 6px 16px`,
}));
const Content = styled(Row).attrs({ $gap: 'none', $wrap: true })(({ theme }) => ({
  width: '100%',
  maxWidth: theme.widestPage - 20,
  alignSelf: 'center',
}));
// The buttons go under the month where a zoomed page has no room beside it.
const Name = styled.View({ flexGrow: 1, flexShrink: 1, flexBasis: 150 });
const TodayButton = styled(Touchable)(({ theme }) => ({
  minWidth: theme.touchTarget,
  minHeight: theme.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
}));

// The header never scrolls away, so at full scale it would take half of a small screen.
const MOST_SCALE = 1.2;

/** Korea's date and time, for a device that is elsewhere. */
function Clock() {
  const { format } = useWords();
  const now = useNow();
  const time = kstTime(now);
  const zoned = format.zoned(time);
  if (zoned === time) return null;
  return (
    <Body
      $color="onFill"
      maxFontSizeMultiplier={MOST_SCALE}
    >{`${format.day(kstDay(now))} · ${zoned}`}</Body>
  );
}

export function CalendarHeader({ month, onPage, onToday }) {
  const { t, format } = useWords();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Band $top={top}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Content>
        <Name>
          <Title $color="onFill" maxFontSizeMultiplier={MOST_SCALE} aria-live="polite">
            {format.month(month)}
          </Title>
          <Clock />
        </Name>
        <Row $gap="none">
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
      </Content>
    </Band>
  );
}
