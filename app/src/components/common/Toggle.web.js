import { useRef } from 'react';
import { Switch, View } from 'react-native';

const DRAG_DISTANCE = 20;
const LEAVES_SIDEWAYS_DRAGS = { touchAction: 'pan-y' };

/** A browser's switch is a checkbox, which a drag does nothing to. This one follows it. */
export function Toggle(props) {
  const pressedAt = useRef(null);
  function begin({ clientX, target, pointerId }) {
    pressedAt.current = clientX;
    target.setPointerCapture(pointerId);
  }
  function end({ clientX }) {
    const distance = clientX - (pressedAt.current ?? clientX);
    pressedAt.current = null;
    const isOn = distance > 0;
    if (Math.abs(distance) > DRAG_DISTANCE && isOn !== props.value) props.onValueChange(isOn);
  }
  return (
    <View style={LEAVES_SIDEWAYS_DRAGS} onPointerDown={begin} onPointerUp={end}>
      <Switch {...props} />
    </View>
  );
}
