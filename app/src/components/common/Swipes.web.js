// Gesture Handler and Reanimated would be a quarter of the web's script, for these two swipes.
import { useRef, useState } from 'react';
import { themedStyles } from '../../theme/themedStyles';
import { LightView } from './Light';
import { PAGE_SWIPE, REMOVAL_SWIPE, stepOfSwipe } from './swipeRules';

export { View as SwipeRoot } from 'react-native';

const UNSELECTABLE = { userSelect: 'none', WebkitUserSelect: 'none' };

const useStyles = themedStyles(() => ({
  page: { flex: 1, ...UNSELECTABLE },
  row: { overflow: 'hidden', ...UNSELECTABLE },
  behind: { position: 'absolute', inset: 0, flexDirection: 'row-reverse' },
  atRest: { transitionProperty: 'transform', transitionDuration: '200ms' },
}));

/** A view's props. `onEnd` hears how far a swipe went, which is 0 if the browser took it over. */
function useSwipe({ startsAt, scrollsAt }, { onMove, onEnd }) {
  const drag = useRef(null);
  function finish(event, isCancelled) {
    if (drag.current?.pointerId !== event.pointerId) return;
    const { x, isSwipe } = drag.current;
    drag.current = null;
    if (isSwipe) onEnd(isCancelled ? 0 : event.clientX - x);
  }
  return {
    // The page's style leaves sideways touches inside it to the app.
    'data-swipes': '',
    onPointerDown({ currentTarget, target, isPrimary, button, pointerId, clientX, clientY }) {
      // React also passes on the events of a sheet that was opened from inside.
      if (isPrimary && button === 0 && currentTarget.contains(target)) {
        drag.current = { pointerId, x: clientX, y: clientY, isSwipe: false };
      }
    },
    onPointerMove(event) {
      if (drag.current?.pointerId !== event.pointerId) return;
      const distance = event.clientX - drag.current.x;
      if (!drag.current.isSwipe) {
        const isScroll = Math.abs(event.clientY - drag.current.y) > scrollsAt;
        // With no button down, the mouse was let go somewhere else.
        if (isScroll || !event.buttons) return finish(event, true);
        if (Math.abs(distance) <= startsAt) return;
        drag.current.isSwipe = true;
        event.currentTarget.setPointerCapture(event.pointerId);
      }
      onMove?.(distance);
    },
    onPointerUp: (event) => finish(event, false),
    onPointerCancel: (event) => finish(event, true),
  };
}

export function SwipeToPage({ onPage, children }) {
  const styles = useStyles();
  const swipe = useSwipe(PAGE_SWIPE, {
    onEnd(distance) {
      const step = stepOfSwipe(distance);
      if (step) onPage(step);
    },
  });
  return (
    <LightView {...swipe} style={styles.page}>
      {children}
    </LightView>
  );
}

export function SwipeToRemove({ renderBehind, onRemove, children }) {
  const styles = useStyles();
  const [offset, setOffset] = useState(0);
  const swipe = useSwipe(REMOVAL_SWIPE, {
    onMove: (distance) => setOffset(Math.min(0, distance)),
    onEnd(distance) {
      setOffset(0);
      if (-distance > REMOVAL_SWIPE.actsAt) onRemove();
    },
  });
  return (
    <LightView {...swipe} style={styles.row}>
      {offset < 0 && <LightView style={styles.behind}>{renderBehind()}</LightView>}
      <LightView style={offset < 0 ? { transform: `translateX(${offset}px)` } : styles.atRest}>
        {children}
      </LightView>
    </LightView>
  );
}
