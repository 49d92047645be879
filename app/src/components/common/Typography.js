import styled from 'styled-components/native';

/** `$color` names a theme colour, `$tone` a tone, and `$bold` makes any of them heavier. */
const text = (size, lineHeight, weight, color, attrs = {}) =>
  styled.Text.attrs(attrs)(({ theme, $color = color, $tone, $bold, $center }) => ({
    fontFamily: theme.styledFont,
    fontSize: size,
    lineHeight: `${lineHeight}px`,
    fontWeight: $bold ? '700' : weight,
    color: $tone ? theme.tones[$tone].text : theme.colors[$color],
    textAlign: $center ? 'center' : 'auto',
    flexShrink: 1,
  }));

export const Title = text(24, 31, '800', 'strong', { role: 'heading', 'aria-level': 1 });
export const Heading = text(16, 22, '700', 'strong', { role: 'heading', 'aria-level': 2 });
export const Strong = text(15, 21, '700', 'strong');
export const Body = text(14, 21, '400', 'body');
export const Note = text(12, 17, '400', 'muted');
