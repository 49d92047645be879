// One element in place of six: the dots are shadows of a tiny box, from which the text overflows.
// Android before 9 draws no such shadows.
import { themedStyles } from '../../theme/themedStyles';
import { percent } from '../../utils/barGeometry';
import { LightText } from '../common';

export const DOT = 5;

const useStyles = themedStyles(({ colors, type }) => ({
  count: {
    position: 'absolute',
    bottom: 1 + (type.tiny.lineHeight - DOT) / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    ...type.tiny,
    lineHeight: DOT,
    fontWeight: '400',
    color: colors.body,
    whiteSpace: 'nowrap',
    pointerEvents: 'none',
  },
}));

export function DottedCount({ column, dots, step, text, textWidth }) {
  const styles = useStyles();
  const offsetOf = (index) => DOT + 1 + (dots.length - 1 - index) * step;
  const dotsWidth = dots.length && offsetOf(0);
  const place = {
    left: percent((column + 0.5) / 7),
    marginLeft: (dotsWidth - textWidth) / 2,
    boxShadow: String(dots.map((color, index) => `${-offsetOf(index)}px 0 ${color}`).reverse()),
  };
  return (
    <LightText aria-hidden style={[styles.count, place]}>
      {text}
    </LightText>
  );
}
