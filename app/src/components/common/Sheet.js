import { useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { isSecondTap } from '../../utils/doubleTaps';
import { trackSheet } from '../../utils/openSheets';
import { ActionButton } from './ActionButton';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Body, Heading } from './Typography';

const Scrim = styled.KeyboardAvoidingView(({ theme }) => ({
  flex: 1,
  backgroundColor: theme.colors.scrim,
}));
const Outside = styled.Pressable({ flex: 1, minHeight: 60 });
const Panel = styled.View(({ theme, $bottom }) => ({
  flexShrink: 1,
  width: '100%',
  maxWidth: theme.pageWidth,
  alignSelf: 'center',
  gap: 8,
  padding: `8px 16px ${$bottom + 16}px`,
  borderTopLeftRadius: 20,
  borderTopRightRadius: 20,
  backgroundColor: theme.colors.card,
}));
const TitleRow = styled(Row)(({ theme }) => ({ minHeight: theme.touchTarget }));
const Content = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { gap: 12 },
})({ flexGrow: 0 });

// In a browser, a sheet would ignore Escape and leave the focus behind it until it had faded in.
const ENTRANCE = Platform.select({ web: 'none', default: 'fade' });

const stayOpen = () => {};

/**
 * A panel from the bottom edge. It is open for as long as it is rendered. While it is `busy` with
 * something that cannot be stopped, it offers no way out, which would pass for stopping it. A
 * press outside one that `isForm` only puts the keyboard away, so that nothing typed is lost.
 */
export function Sheet({ title, busy, isForm, onClose, footer, children }) {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => trackSheet(onClose), [onClose]);
  const dismiss = busy ? stayOpen : onClose;
  const onOutside = isForm ? Keyboard.dismiss : dismiss;
  return (
    <Modal transparent animationType={ENTRANCE} aria-label={title} onRequestClose={dismiss}>
      <Scrim behavior="padding">
        <Outside aria-hidden tabIndex={-1} onPress={(event) => isSecondTap(event) || onOutside()} />
        <Panel $bottom={bottom}>
          <TitleRow $spread>
            <Heading>{title}</Heading>
            {!busy && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          </TitleRow>
          <Content>{children}</Content>
          {footer}
        </Panel>
      </Scrim>
    </Modal>
  );
}

export function ConfirmSheet({ title, text, confirmLabel, busy, onConfirm, onClose }) {
  const { t } = useWords();
  return (
    <Sheet title={title} busy={busy} onClose={onClose}>
      <Body>{text}</Body>
      <ActionButton kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      {!busy && <ActionButton kind="quiet" label={t('common.cancel')} onPress={onClose} />}
    </Sheet>
  );
}
