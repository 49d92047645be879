// react-native-web's Text, View and Pressable each set up pressing, hovering and measuring, and
// translate their props and styles at every drawing. These are bare elements.
import { StyleSheet } from 'react-native';
import { onceATap } from '../../utils/doubleTaps';

const box = {
  boxSizing: 'border-box',
  borderStyle: 'solid',
  borderWidth: 0,
  minWidth: 0,
  minHeight: 0,
};
const view = { position: 'relative', display: 'flex', flexDirection: 'column', flexShrink: 0 };
const text = { overflowWrap: 'break-word', textAlign: 'start', whiteSpace: 'pre-wrap' };
const button = {
  margin: 0,
  padding: 0,
  backgroundColor: 'transparent',
  cursor: 'pointer',
  touchAction: 'manipulation',
};
// Unlike `hidden`, `clip` makes no scrolling box, which is slow to lay out and paint.
const oneLine = { maxWidth: '100%', overflow: 'clip', whiteSpace: 'nowrap' };

// A key that ends in $raw becomes one class, and not one for each property.
const bases = StyleSheet.create({
  view$raw: { ...box, ...view },
  button$raw: { ...box, ...view, ...button, alignItems: 'stretch' },
  text$raw: { ...box, ...text },
  textButton$raw: { ...box, ...text, ...button },
  clip$raw: { ...box, ...text, ...oneLine },
  tail$raw: { ...box, ...text, ...oneLine, textOverflow: 'ellipsis' },
  span$raw: {},
});

const PRESSABLE = 'light-button';
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>.${PRESSABLE}:active{opacity:.6}.${PRESSABLE}:disabled{opacity:.45;cursor:auto}</style>`,
);

/** The class names of a run of sheet entries, and the runs that begin with it. */
const runOf = (entries) => ({ entries, className: StyleSheet(entries)[0], longer: new WeakMap() });

function followedBy(run, entry) {
  if (!run.longer.has(entry)) run.longer.set(entry, runOf([...run.entries, entry]));
  return run.longer.get(entry);
}

const RUNS = Object.fromEntries(
  Object.entries(bases).map(([key, base]) => [key.replace('$raw', ''), runOf([base])]),
);

/** Sheet entries, which are frozen, become classes. Computed values go to the element as they are. */
function styled(base, style) {
  let run = base;
  let inline;
  for (const part of Array.isArray(style) ? style : [style]) {
    if (!part) continue;
    if (Object.isFrozen(part)) run = followedBy(run, part);
    else inline = inline ? { ...inline, ...part } : part;
  }
  return { className: run.className, style: inline };
}

export const LightView = ({ style, testID, accessible, ...props }) => (
  <div data-testid={testID} {...props} {...styled(RUNS.view, style)} />
);

export const LightSpan = ({ style, children }) => (
  <span {...styled(RUNS.span, style)}>{children}</span>
);

/** `numberOfLines` can only be 1. It lies behind positioned siblings unless it has a `position`. */
export function LightText({
  style,
  numberOfLines,
  ellipsizeMode = 'tail',
  maxFontSizeMultiplier,
  accessibilityState,
  onPress,
  ...props
}) {
  if (onPress) {
    return (
      <button type="button" onClick={onPress} {...props} {...styled(RUNS.textButton, style)} />
    );
  }
  return <div {...props} {...styled(numberOfLines ? RUNS[ellipsizeMode] : RUNS.text, style)} />;
}

export function LightButton({ style, testID, repeats, accessibilityHint, onPress, ...props }) {
  const look = styled(RUNS.button, style);
  return (
    <button
      type="button"
      role="button"
      data-testid={testID}
      onClick={onceATap(onPress, repeats)}
      {...props}
      className={`${look.className} ${PRESSABLE}`}
      style={look.style}
    />
  );
}
