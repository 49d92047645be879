import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { Body, Strong } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle',
};

/** A tinted message. Its children, such as buttons, go below the text. */
export function Callout({ tone = 'info', icon = ICONS[tone], title, text, children, ...props }) {
  useAnnouncement(props.role === 'alert', title, text);
  return (
    <Card $tone={tone} {...props}>
      <Row $top>
        <Icon name={icon} tone={tone} />
        <Column $grow $gap="xs">
          {title ? <Strong $tone={tone}>{title}</Strong> : null}
          {text ? <Body $tone={tone}>{text}</Body> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
