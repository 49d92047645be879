import { Text } from 'react-native';
import styled from 'styled-components/native';
import { styledType } from '../../theme/scales';
import { useAnnouncement } from './useAnnouncement';

function AnnouncedText(props) {
  useAnnouncement(true, props.children);
  return <Text {...props} />;
}

const announcingAlerts = ({ role }) => (role === 'alert' ? { as: AnnouncedText } : {});

/** `$color` names a theme colour, `$tone` a tone, and `$bold` makes any of them heavier. */
const text = (name, color, attrs = {}) =>
  styled.Text.attrs(attrs)(({ theme, $color = color, $tone, $bold, $center, $right, $grow }) => ({
    ...styledType(name),
    ...($bold && { fontWeight: '700' }),
    color: $tone ? theme.tones[$tone].text : theme.colors[$color],
    textAlign: $center ? 'center' : $right ? 'right' : 'auto',
    flexGrow: $grow ? 1 : 0,
    flexShrink: 1,
  }));

export const Title = text('title', 'strong', { role: 'heading', 'aria-level': 1 });
export const Figure = text('figure', 'strong');
export const Heading = text('heading', 'strong', { role: 'heading', 'aria-level': 2 });
export const Strong = text('strong', 'strong');
export const Body = text('body', 'body');
/** With `role="alert"` it is an error, and a phone speaks it. */
export const Note = text('note', 'muted', announcingAlerts);
