import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import { percent } from '../../utils/barGeometry';
import { LightText, LightView } from '../common';
import { textWidth, trackWidth } from '../schedule/textRoom';

const DOT = 5;
const LEAST_STEP = 2;

const useStyles = themedStyles(({ colors, stages, type }) => ({
  marks: {
    position: 'absolute',
    bottom: 1,
    width: percent(1 / 7),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { flexShrink: 0, marginLeft: 1, ...type.tiny, fontWeight: '400', color: colors.body },
  ...Object.fromEntries(
    Object.entries(stages).map(([stage, { mark }]) => [
      stage,
      { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: mark },
    ]),
  ),
}));

/** Under a date: a dot for each stage that takes applications, and how many complexes do. */
export const DayMarks = memo(function DayMarks({ words, column, applications: { stages, count } }) {
  const styles = useStyles();
  const text = words.t('calendar.dayCount', { count });
  // In a narrow cell the dots overlap, and then give way to the count.
  const room = trackWidth() / 7 - textWidth(text, useTheme().type.tiny);
  const step = Math.min(DOT + 1, room / stages.length);
  const spacing = { marginLeft: step - DOT };
  return (
    <LightView aria-hidden style={[styles.marks, { left: percent(column / 7) }]}>
      {step >= LEAST_STEP &&
        stages.map((stage, index) => (
          <LightView key={index} style={[styles[stage], index > 0 && spacing]} />
        ))}
      <LightText
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={1}
        style={styles.count}
      >
        {text}
      </LightText>
    </LightView>
  );
});
