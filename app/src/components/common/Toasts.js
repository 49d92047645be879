import Toast from 'react-native-toast-message';
import styled from 'styled-components/native';
import { ActionButton } from './ActionButton';
import { Card } from './Layout';
import { Body } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const Floating = styled(Card)(({ theme }) => ({
  width: '92%',
  maxWidth: theme.pageWidth,
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
  padding: `${theme.space.xs}px ${theme.gutter}px`,
  boxShadow: `0 4px 16px ${theme.colors.scrim}`,
}));

/** A passing message, with an `action` (`{label, onPress}`) if it has one. */
export function FloatingMessage({ text, tone, action, ...props }) {
  useAnnouncement(true, text);
  return (
    <Floating role="status" $tone={tone} {...props}>
      <Body $color="strong">{text}</Body>
      {/* The toast library would take the touch from a finger that moves a little. */}
      {action && <ActionButton kind="quiet" cancelable={false} {...action} />}
    </Floating>
  );
}

function Message({ isVisible, text1, hide, props: { tone, action } }) {
  if (!isVisible) return null;
  const onPress = () => {
    hide();
    action.onPress();
  };
  return <FloatingMessage text={text1} tone={tone} action={action && { ...action, onPress }} />;
}

// The library also animates as it mounts, when there is nothing to see. A toast brings its own slide.
const AT_ONCE = { type: 'timing', duration: 0 };

const config = { message: (params) => <Message {...params} /> };

const SHADOW_ROOM = 10;

// The library reads its own offset only when a toast is shown. It also slides a toast in from the
// screen's edge, over the tabs, where it would take a hurried user's next tap.
const Room = styled.View({
  position: 'absolute',
  left: 0,
  right: 0,
  top: 0,
  overflow: 'hidden',
  pointerEvents: 'box-none',
});

export const ToastHost = ({ bottom }) => (
  <Room style={{ bottom: bottom - SHADOW_ROOM }}>
    <Toast
      type="message"
      config={config}
      animationConfig={AT_ONCE}
      position="bottom"
      bottomOffset={SHADOW_ROOM}
    />
  </Room>
);
