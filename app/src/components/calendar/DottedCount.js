import { themedStyles } from '../../theme/themedStyles';
import { percent } from '../../utils/barGeometry';
import { LightText, LightView } from '../common';

export const DOT = 5;

const useStyles = themedStyles(({ colors, type }) => ({
  marks: {
    position: 'absolute',
    bottom: 1,
    width: percent(1 / 7),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  count: { flexShrink: 0, marginLeft: 1, ...type.tiny, fontWeight: '400', color: colors.body },
}));

/** At the foot of a week's `column`: `dots` in their colours, each `step` apart, and then `text`. */
export function DottedCount({ column, dots, step, text }) {
  const styles = useStyles();
  return (
    <LightView aria-hidden style={[styles.marks, { left: percent(column / 7) }]}>
      {dots.map((backgroundColor, index) => (
        <LightView
          key={index}
          style={[styles.dot, { backgroundColor, marginLeft: index && step - DOT }]}
        />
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
}
