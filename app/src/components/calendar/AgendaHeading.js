import { holidayName } from '@aptcal/core';
import { pageColumn } from '../../theme/pageColumn';
import { themedStyles } from '../../theme/themedStyles';
import { LightButton, LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space, gutter, touchTarget, pageWidth }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    ...pageColumn({ pageWidth, gutter }),
    minHeight: touchTarget,
  },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  day: { flexShrink: 1, ...type.heading, color: colors.strong },
  note: { flexShrink: 1, ...type.note, color: colors.muted },
  swap: { flexShrink: 1, minHeight: touchTarget, justifyContent: 'center' },
  link: { ...type.body, fontWeight: '700', color: colors.link },
}));

/** The chosen day, and the way between its applications and other people's later stages. */
export function AgendaHeading({ words, day, agenda: { applying, others }, showsOthers, onSwap }) {
  const { t, format } = words;
  const styles = useStyles();
  const count = showsOthers
    ? t('calendar.others', { count: others.length })
    : t('calendar.applying', { count: applying });
  return (
    <LightView style={styles.bar}>
      <LightView style={styles.title}>
        <LightText role="heading" aria-level={2} style={styles.day}>
          {format.day(day)}
        </LightText>
        <LightText style={styles.note}>
          {[holidayName(day), count].filter(Boolean).join(' · ')}
        </LightText>
      </LightView>
      {others.length > 0 && (
        <LightButton style={styles.swap} onPress={onSwap}>
          <LightText style={styles.link}>
            {showsOthers
              ? t('calendar.showApplying', { count: applying })
              : t('calendar.showOthers', { count: others.length })}
          </LightText>
        </LightButton>
      )}
    </LightView>
  );
}
