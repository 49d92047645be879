import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import styled from 'styled-components/native';
import { ActionButton } from './ActionButton';
import { Card } from './Layout';
import { Body } from './Typography';

const ABOVE_TAB_BAR = 76;

const Floating = styled(Card)(({ theme }) => ({
  width: '92%',
  maxWidth: theme.pageWidth,
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
  padding: '4px 14px',
  boxShadow: `0 4px 16px ${theme.colors.scrim}`,
}));

function Message({ isVisible, text1, hide, props: { tone, action } }) {
  if (!isVisible) return null;
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <Floating role="status" $tone={tone}>
      <Body $color="strong">{text1}</Body>
      {action && <ActionButton kind="quiet" label={action.label} onPress={act} />}
    </Floating>
  );
}

const config = { message: (params) => <Message {...params} /> };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast type="message" config={config} position="bottom" bottomOffset={bottom + ABOVE_TAB_BAR} />
  );
}
