// Widths are estimated, because measuring would draw every row twice.
import { Dimensions } from 'react-native';
import { lightTheme } from '../../theme';
import { splitName } from './splitName';

/** Text on a track grows only this much with the device's setting, since the track cannot. */
export const MOST_TRACK_SCALE = 1.2;

const CARD_MARGINS = 60;
const WIDEST_PHONE = 480;
const NARROWEST_COLUMN = 378;
const [HANGUL_EMS, OTHER_EMS] = [1, 0.6];

/** The least width of a track across a card. On a wide screen, the card may stand in a column. */
export function trackWidth() {
  const { width } = Dimensions.get('window');
  const room = width >= lightTheme.wideScreen ? NARROWEST_COLUMN : Math.min(width, WIDEST_PHONE);
  return room - CARD_MARGINS;
}

/** The width of `text` on a track, in one of the theme's type faces. */
export function textWidth(text, face) {
  const hangul = text.match(/[가-힣→…]/g)?.length ?? 0;
  const scale = Math.min(Dimensions.get('window').fontScale, MOST_TRACK_SCALE);
  return (hangul * HANGUL_EMS + (text.length - hangul) * OTHER_EMS) * face.fontSize * scale;
}

const SHORTEST_START = 2;

/** A name cut to fit `room`, with the ending that tells it apart. Null if even that cannot fit. */
export function nameWithin(name, room, face) {
  if (textWidth(name, face) <= room) return name;
  const { start, ending } = splitName(name);
  for (let length = start.length; length >= SHORTEST_START; length--) {
    const cut = `${start.slice(0, length).trimEnd()}${length < start.length ? '…' : ''}${ending}`;
    if (textWidth(cut, face) <= room) return cut;
  }
  return null;
}
