import { kstDay, kstTime } from '@aptcal/core';
import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { IconButton, LightButton, LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space, touchTarget, widestPage }) => ({
  band: {
    paddingLeft: space.xxl,
    paddingRight: space.xs,
    paddingBottom: space.sm,
    backgroundColor: colors.primaryFill,
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    width: '100%',
    maxWidth: widestPage - 20,
    alignSelf: 'center',
    marginTop: space.md,
  },
  // The buttons go under the month where a zoomed page has no room beside it.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  month: { ...type.title, color: colors.onFill },
  clock: { ...type.body, color: colors.onFill },
  pager: { flexDirection: 'row', alignItems: 'center' },
  today: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayLabel: { ...type.body, fontWeight: '700', color: colors.onFill },
}));

// The header never scrolls away, so at full scale it would take half of a small screen.
const MOST_SCALE = 1.2;

/** Korea's date and time, for a device that is elsewhere. */
function Clock() {
  const styles = useStyles();
  const { format } = useWords();
  const now = useNow();
  const time = kstTime(now);
  const zoned = format.zoned(time);
  if (zoned === time) return null;
  return (
    <LightText style={styles.clock} maxFontSizeMultiplier={MOST_SCALE}>
      {`${format.day(kstDay(now))} · ${zoned}`}
    </LightText>
  );
}

const Pager = memo(function Pager({ onPage, onToday }) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <LightView style={styles.pager}>
      <IconButton
        repeats
        icon="chevron-back"
        color="onFill"
        label={t('calendar.previous')}
        onPress={() => onPage(-1)}
      />
      <LightButton style={styles.today} onPress={onToday}>
        <LightText style={styles.todayLabel} maxFontSizeMultiplier={MOST_SCALE}>
          {t('calendar.today')}
        </LightText>
      </LightButton>
      <IconButton
        repeats
        icon="chevron-forward"
        color="onFill"
        label={t('calendar.next')}
        onPress={() => onPage(1)}
      />
    </LightView>
  );
});

export function CalendarHeader({ month, onPage, onToday }) {
  const styles = useStyles();
  const { format } = useWords();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LightView style={[styles.band, { paddingTop: top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <LightView style={styles.content}>
        <LightView style={styles.name}>
          <LightText
            role="heading"
            aria-level={1}
            style={styles.month}
            maxFontSizeMultiplier={MOST_SCALE}
            aria-live="polite"
          >
            {format.month(month)}
          </LightText>
          <Clock />
        </LightView>
        <Pager onPage={onPage} onToday={onToday} />
      </LightView>
    </LightView>
  );
}
