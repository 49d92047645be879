import { FlashList } from '@shopify/flash-list';
import { createContext, use, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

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

// FlashList animates whatever it is given, so its default, which is animated already, costs double.
const Scroller = (props) => <ScrollView scrollEventThrottle={1} {...props} />;

/**
 * At its top, FlashList draws a whole screen of rows and twice its draw distance more, even when a
 * header fills that screen. This distance leaves just DRAW_AHEAD of rows out of sight.
 */
const distanceAtTop = (list) =>
  (DRAW_AHEAD - Math.min(list.getFirstItemOffset(), list.getWindowSize().height)) / 2;

/** Every long list of the app. It takes FlashList's props. */
export function List({ data, ref, ...props }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  const [isScrolled, setScrolled] = useState(false);
  const [topDistance, setTopDistance] = useState(0);
  // FlashList measures its header only when it is drawn, and a header can shrink by itself.
  const [, setContentHeight] = useState(0);
  const rowCount = useRef(data.length);
  useLayoutEffect(() => void (rowCount.current = data.length), [data]);
  return (
    <RowCount value={rowCount}>
      <FlashList
        ref={list}
        data={data}
        renderScrollComponent={Scroller}
        CellRendererComponent={Cell}
        drawDistance={isScrolled ? DRAW_AHEAD : topDistance}
        overrideProps={WHOLE_SCREEN_AT_ONCE}
        onCommitLayoutEffect={() => setTopDistance(distanceAtTop(list.current))}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
        maintainVisibleContentPosition={NO_ANCHOR}
        {...props}
      />
    </RowCount>
  );
}
