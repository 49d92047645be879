import { useMemo, useRef } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Fill } from './Layout';
import { PAGE_SWIPE, REMOVAL_SWIPE, stepOfSwipe } from './swipeRules';

export { GestureHandlerRootView as SwipeRoot } from 'react-native-gesture-handler';

const pageSwipe = (onPage) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAGE_SWIPE.startsAt, PAGE_SWIPE.startsAt])
    .failOffsetY([-PAGE_SWIPE.scrollsAt, PAGE_SWIPE.scrollsAt])
    .onEnd(({ translationX }) => {
      const step = stepOfSwipe(translationX);
      if (step) onPage(step);
    });

/** Fills its parent. A swipe to the left calls `onPage(1)`, and one to the right `onPage(-1)`. */
export function SwipeToPage({ onPage, children }) {
  const swipe = useMemo(() => pageSwipe(onPage), [onPage]);
  return (
    <GestureDetector gesture={swipe}>
      <Fill collapsable={false}>{children}</Fill>
    </GestureDetector>
  );
}

/** A swipe to the left shows `renderBehind()`, and a long one calls `onRemove`. */
export function SwipeToRemove({ renderBehind, onRemove, children }) {
  const swipeable = useRef(null);
  function remove() {
    // The row stays if the user is asked first and says no.
    swipeable.current.reset();
    onRemove();
  }
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={renderBehind}
      dragOffsetFromRightEdge={REMOVAL_SWIPE.startsAt}
      rightThreshold={REMOVAL_SWIPE.actsAt}
      onSwipeableOpen={remove}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
