import { FlashList } from '@shopify/flash-list';
import {
  Fragment,
  createContext,
  use,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { LightView } from './Light';
import { MeasuredView, Scroller } from './ListParts';

// A list is rewritten whole when its day or query changes, so there is no position to keep.
const NO_ANCHOR = { disabled: true };
export const DRAW_AHEAD = 250;
const DRAW_NONE = -100_000;
// By default the first screen is drawn two rows at a time, with a layout after each pair.
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 30 };
const PINNED = { position: 'absolute', top: 0, left: 0, right: 0 };

const RowCount = createContext(null);

/** FlashList throws on a layout event for a row that has just gone (Shopify/flash-list#2291). */
function Cell({ index, onLayout, ...props }) {
  const rowCount = use(RowCount);
  return (
    <MeasuredView {...props} onLayout={(event) => index < rowCount.current && onLayout(event)} />
  );
}

/**
 * At its top, FlashList draws a whole screen of rows and twice its draw distance more, even when a
 * header fills that screen. This distance leaves just DRAW_AHEAD of rows out of sight.
 */
function distanceAtTop(list, firstRowCount, laterRowCount) {
  const [above, { height }] = [list.getFirstItemOffset(), list.getWindowSize()];
  if (!firstRowCount) return (DRAW_AHEAD - Math.min(above, height)) / 2;
  // The first rows may be enough. Without later ones, some of those may be yet to come.
  return laterRowCount && above < height + DRAW_AHEAD ? (DRAW_AHEAD - above) / 2 : DRAW_NONE;
}

/**
 * Every long list of the app. It takes FlashList's props, and two more:
 * - `firstRowCount` rows are drawn with the header and never recycled. FlashList learns the height
 *   of rows by drawing a few at a time, which this spares a list that knows how many it will need.
 * - `heading` follows the header, and stays at the top of the list's parent while the rows scroll.
 */
export function List({
  ref,
  data,
  renderItem,
  firstRowCount = 0,
  heading,
  ListHeaderComponent: Header,
  ListEmptyComponent,
  ...props
}) {
  const list = useRef(null);
  const measured = useRef({ offset: 0, headerHeight: 0 });
  const [isScrolled, setScrolled] = useState(false);
  const [isPastHeader, setPastHeader] = useState(false);
  const [topDistance, setTopDistance] = useState(firstRowCount ? DRAW_NONE : 0);
  const [, redraw] = useState();
  // A list that began empty must measure its first rows before it judges how many more are in view.
  const [awaitsFirstRows, setAwaitsFirstRows] = useState(firstRowCount > 0 && !data.length);
  useLayoutEffect(() => {
    if (data.length) setAwaitsFirstRows(false);
  }, [data.length]);
  const laterRows = useMemo(
    () => (awaitsFirstRows ? [] : data.slice(firstRowCount)),
    [data, firstRowCount, awaitsFirstRows],
  );
  const rowCount = useRef(laterRows.length);
  useLayoutEffect(() => void (rowCount.current = laterRows.length), [laterRows]);

  useImperativeHandle(ref, () => ({
    measure: () => ({ ...measured.current, height: list.current.getWindowSize().height }),
    scrollToOffset: (options) => list.current.scrollToOffset(options),
    /** Brings a row to the foot of the screen, or the last of the first rows if it is one of them. */
    showRow(index) {
      const { scrollToIndex, scrollToOffset, getFirstItemOffset, getWindowSize } = list.current;
      if (index >= firstRowCount) scrollToIndex({ index: index - firstRowCount, viewPosition: 1 });
      else scrollToOffset({ offset: Math.max(0, getFirstItemOffset() - getWindowSize().height) });
    },
  }));

  function followScroll({ nativeEvent: { contentOffset } }) {
    measured.current.offset = contentOffset.y;
    setScrolled(contentOffset.y > 0);
    if (heading) setPastHeader(contentOffset.y > measured.current.headerHeight);
  }
  // FlashList measures what is above its rows only when it is drawn, and that can shrink by itself.
  function followHeight({ nativeEvent: { layout } }) {
    if (Math.abs(layout.height - list.current?.getFirstItemOffset()) > 1) redraw({});
  }
  const aboveLaterRows = (
    <MeasuredView onLayout={followHeight}>
      <MeasuredView
        onLayout={({ nativeEvent }) => (measured.current.headerHeight = nativeEvent.layout.height)}
      >
        {typeof Header === 'function' ? <Header /> : Header}
      </MeasuredView>
      {heading}
      {data.slice(0, firstRowCount).map((item, index) => (
        <Fragment key={index}>{renderItem({ item })}</Fragment>
      ))}
    </MeasuredView>
  );
  return (
    <RowCount value={rowCount}>
      <FlashList
        ref={list}
        data={laterRows}
        renderItem={renderItem}
        renderScrollComponent={Scroller}
        CellRendererComponent={Cell}
        ListHeaderComponent={aboveLaterRows}
        ListEmptyComponent={data.length ? null : ListEmptyComponent}
        drawDistance={isScrolled ? DRAW_AHEAD : topDistance}
        overrideProps={WHOLE_SCREEN_AT_ONCE}
        onCommitLayoutEffect={() =>
          setTopDistance(distanceAtTop(list.current, firstRowCount, laterRows.length))
        }
        onScroll={followScroll}
        maintainVisibleContentPosition={NO_ANCHOR}
        {...props}
      />
      {heading && isScrolled && isPastHeader && <LightView style={PINNED}>{heading}</LightView>}
    </RowCount>
  );
}
