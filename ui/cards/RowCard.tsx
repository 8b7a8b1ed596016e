import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from '../theme/Icon';
import { Card } from './Card';
import { IconAvatar } from './IconAvatar';

interface RowCardProps {
  /** An icon for the round avatar, or something to stand in its place. */
  icon: IconName | ReactElement;
  tone?: Tone;
  /** Goes over a title that does not say what it is. */
  label?: string;
  title: string;
  caption?: string;
  /** Marks the card as waiting for the user. */
  urgent?: boolean;
  /** Replaces the chevron of a card that can be pressed. */
  trailing?: ReactNode;
  /** Goes under the caption. */
  children?: ReactNode;
  onPress?: () => void;
}

export function RowCard(props: RowCardProps) {
  const { icon, tone, label, title, caption, urgent, trailing, children, onPress } = props;
  return (
    <Card border={urgent ? 'primary' : undefined} onPress={onPress}>
      <Row>
        {typeof icon === 'string' ? <IconAvatar icon={icon} tone={tone} /> : icon}
        <Stack gap="xs" grow>
          {label ? (
            <AppText variant="overline" color="primary">
              {label}
            </AppText>
          ) : null}
          <AppText variant="title">{title}</AppText>
          {caption ? <AppText color="muted">{caption}</AppText> : null}
          {children}
        </Stack>
        {trailing ?? (onPress && <Icon name="chevron-right" />)}
      </Row>
    </Card>
  );
}
