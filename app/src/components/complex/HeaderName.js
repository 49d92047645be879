import { useWindowDimensions } from 'react-native';
import { Heading } from '../common';

// A centred title must clear the two buttons on its right.
const ROOM_FOR_BUTTONS = 2 * 100;

/** The complex's name in the top bar, once the page's own title is out of view. */
export function HeaderName({ name }) {
  const maxWidth = useWindowDimensions().width - ROOM_FOR_BUTTONS;
  return (
    <Heading numberOfLines={1} ellipsizeMode="middle" style={{ maxWidth }}>
      {name}
    </Heading>
  );
}
