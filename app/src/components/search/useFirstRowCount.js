import { useWindowDimensions } from 'react-native';

// A SearchRow with no line wrapped, and its share of the list's header.
const ROOM_FOR_A_ROW = 110;

/** A List's `firstRowCount` for SearchRows: about as many as it would draw before it is scrolled. */
export function useFirstRowCount() {
  const { height, fontScale } = useWindowDimensions();
  return Math.ceil(height / (ROOM_FOR_A_ROW * fontScale));
}
