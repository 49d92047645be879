// react-native-web's Text, View and Pressable each set up pressing, hovering and measuring, and
// translate their props and styles at every drawing. These are bare elements.
import { StyleSheet } from 'react-native';
import { font } from '../../theme/scales';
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
  appearance: 'none',
  margin: 0,
  padding: 0,
  backgroundColor: 'transparent',
  cursor: 'pointer',
  touchAction: 'manipulation',
};
// Unlike `hidden`, `clip` makes no scrolling box, which is slow to lay out and paint.
const oneLine = { maxWidth: '100%', overflow: 'clip', whiteSpace: 'nowrap' };

const BASES = {
  view: { ...box, ...view },
  button: { ...box, ...view, ...button, alignItems: 'stretch' },
  text: { ...box, ...text },
  textButton: { ...box, ...text, ...button },
  clip: { ...box, ...text, ...oneLine },
  tail: { ...box, ...text, ...oneLine, textOverflow: 'ellipsis' },
  span: {},
};

const { sheet } = document.head.appendChild(document.createElement('style'));
const rules = sheet.cssRules;

function addRule(selector, declarations) {
  Object.assign(rules[sheet.insertRule(`${selector}{}`, rules.length)].style, declarations);
}

// Every text has this font, and inheriting it is quicker than naming it for each.
addRule('body, button', { fontFamily: font });

const PRESSABLE = 'light-button';
addRule(`.${PRESSABLE}:disabled`, { opacity: 0.45, cursor: 'auto' });
addRule(`.${PRESSABLE}:active`, { opacity: 0.6 });

/** One class for all of `entries`. The browser would otherwise match a rule for each property. */
function classOf(entries) {
  const name = `light-${rules.length}`;
  const { fontFamily, ...look } = StyleSheet.flatten(entries);
  addRule(`.${name}`, StyleSheet([look])[1]);
  return name;
}

/** Sheet entries that are used together, and the longer runs that begin with them. */
const runOf = (base, entries = []) => ({ base, entries, className: null, longer: new WeakMap() });

function followedBy(run, entry) {
  if (!run.longer.has(entry)) run.longer.set(entry, runOf(run.base, [...run.entries, entry]));
  return run.longer.get(entry);
}

// A base is most of what an element declares, so it is written once. Its rule comes first, and yields.
const RUNS = Object.fromEntries(
  Object.entries(BASES).map(([name, base]) => [name, runOf(classOf([base]))]),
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
  return { className: (run.className ??= `${run.base} ${classOf(run.entries)}`), style: inline };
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
