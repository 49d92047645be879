import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Note } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const frame = ({ theme, $tone }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  columnGap: theme.space.md,
  padding: `0 ${theme.space.xl}px`,
  borderWidth: 1,
  borderRadius: theme.radius.control,
  borderColor: theme.tones[$tone].border,
  backgroundColor: theme.tones[$tone].fill,
});
const PlainFrame = styled.View(frame);
const PressableFrame = styled(Touchable)(frame);

// The actions go under the words where the two don't fit side by side.
const Content = styled.View(({ theme }) => ({
  flex: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: theme.space.xl,
}));
const Words = styled.View(({ theme }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 120,
  padding: `${theme.space.xs}px 0`,
}));
const Target = styled(Touchable)(({ theme }) => ({
  minWidth: theme.touchTarget,
  minHeight: theme.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
}));

export const StripAction = ({ label, ...props }) => (
  <Target {...props}>
    <Note $bold $color="link">
      {label}
    </Note>
  </Target>
);

/** A callout in one slim line, for above a list. Give it `onPress`, or StripActions as children. */
export function Strip({ tone = 'plain', icon, endIcon, title, text, children, ...props }) {
  useAnnouncement(props.role === 'alert', title, text);
  const Frame = props.onPress ? PressableFrame : PlainFrame;
  return (
    <Frame $tone={tone} {...props}>
      <Icon name={icon} size={18} tone={tone} />
      <Content>
        <Words>
          <Note $bold $tone={tone}>
            {title}
          </Note>
          {text ? <Note $tone={tone}>{text}</Note> : null}
        </Words>
        {children}
      </Content>
      {props.onPress && <Icon name={endIcon ?? 'chevron-forward'} size={16} tone={tone} />}
    </Frame>
  );
}
