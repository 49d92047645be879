// FlashList draws its frame several times before a list is painted, so these are bare elements.
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { LightView } from './Light';

const useStyles = themedStyles(() => ({
  // With `contain`, a change inside the list lays out nothing around it.
  scroller: {
    flex: 1,
    display: 'block',
    overflowX: 'hidden',
    overflowY: 'auto',
    contain: 'strict',
  },
}));

/** A view whose `onLayout` hears of its size, but not of its position. */
export function MeasuredView({ ref, onLayout, ...props }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => view.current, []);
  const report = useEffectEvent((layout) => onLayout({ nativeEvent: { layout } }));
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => report(contentRect));
    observer.observe(view.current);
    return () => observer.disconnect();
  }, []);
  return <LightView ref={view} {...props} />;
}

const scrollEventOf = (view) => ({ nativeEvent: { contentOffset: { x: 0, y: view.scrollTop } } });

/** As much of a vertical ScrollView as FlashList and the app's lists use. */
export function Scroller({ ref, onScroll, contentContainerStyle, keyboardDismissMode, children }) {
  const styles = useStyles();
  const view = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      scrollTo: ({ y, animated }) =>
        view.current.scroll({ top: y, behavior: animated ? 'smooth' : 'auto' }),
    }),
    [],
  );
  function report() {
    if (keyboardDismissMode === 'on-drag') Keyboard.dismiss();
    onScroll(scrollEventOf(view.current));
  }
  return (
    <LightView ref={view} style={[styles.scroller, contentContainerStyle]} onScroll={report}>
      {children}
    </LightView>
  );
}
