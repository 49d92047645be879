import { FlashList } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

// A list is rewritten whole when its day or query changes, so there is no position to keep.
const NO_ANCHOR = { disabled: true };
const DRAW_AHEAD = 250;
// By default the first screen is drawn two rows at a time, with a layout after each pair.
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 30 };

const RowCount = createContext(null);

/** FlashList throws on a layout event for a row that has just gone (Shopify/flash-list#2291). */
function Cell({ index, onLayout, ...props }) {
  const rowCount = use(RowCount);
  return <View {...props} onLayout={(event) => index < rowCount.current && onLayout(event)} />;
}

/** Every long list of the app. It takes FlashList's props. */
export function List({ data, ...props }) {
  // Rows below the screen would double the work of opening it, so they wait for a scroll.
  const [drawDistance, setDrawDistance] = useState(0);
  const rowCount = useRef(data.length);
  useLayoutEffect(() => void (rowCount.current = data.length), [data]);
  return (
    <RowCount value={rowCount}>
      <FlashList
        data={data}
        CellRendererComponent={Cell}
        drawDistance={drawDistance}
        overrideProps={WHOLE_SCREEN_AT_ONCE}
        onScroll={() => setDrawDistance(DRAW_AHEAD)}
        maintainVisibleContentPosition={NO_ANCHOR}
        {...props}
      />
    </RowCount>
  );
}
