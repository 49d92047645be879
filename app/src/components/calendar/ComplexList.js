import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { MayFitFooter } from '../profile/MayFitFooter';

// The list is rewritten whole when the day or month changes, so there is no position to keep.
const NO_ANCHOR = { disabled: true };
const DRAW_AHEAD = 250;
// By default the first screen is drawn two rows at a time, with a layout after each pair.
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 30 };

export function ComplexList({ header, empty, ...props }) {
  // Rows below the screen would double the work of opening it, so they wait for a scroll.
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      drawDistance={drawDistance}
      overrideProps={WHOLE_SCREEN_AT_ONCE}
      onScroll={() => setDrawDistance(DRAW_AHEAD)}
      maintainVisibleContentPosition={NO_ANCHOR}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={MayFitFooter}
      {...props}
    />
  );
}
