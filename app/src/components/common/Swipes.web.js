// Gesture Handler and Reanimated would be a quarter of the web's script, for these two swipes.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_SWIPE, REMOVAL_SWIPE, stepOfSwipe } from './swipeRules';

export { View as SwipeRoot } from 'react-native';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { userSelect: 'none' },
  clip: { overflow: 'hidden' },
  behind: { position: 'absolute', inset: 0, flexDirection: 'row-reverse' },
  atRest: { transitionProperty: 'transform', transitionDuration: '200ms' },
});

/** A View's props. `onEnd` hears how far a swipe went, which is 0 if the browser took it over. */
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
    dataSet: { swipes: '' },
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
  const swipe = useSwipe(PAGE_SWIPE, {
    onEnd(distance) {
      const step = stepOfSwipe(distance);
      if (step) onPage(step);
    },
  });
  return (
    <View {...swipe} style={[styles.area, styles.fill]}>
      {children}
    </View>
  );
}

export function SwipeToRemove({ renderBehind, onRemove, children }) {
  const [offset, setOffset] = useState(0);
  const swipe = useSwipe(REMOVAL_SWIPE, {
    onMove: (distance) => setOffset(Math.min(0, distance)),
    onEnd(distance) {
      setOffset(0);
      if (-distance > REMOVAL_SWIPE.actsAt) onRemove();
    },
  });
  return (
    <View {...swipe} style={[styles.area, styles.clip]}>
      {offset < 0 && <View style={styles.behind}>{renderBehind()}</View>}
      <View style={offset < 0 ? { transform: `translateX(${offset}px)` } : styles.atRest}>
        {children}
      </View>
    </View>
  );
}
