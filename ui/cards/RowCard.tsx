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
  title: string;
  caption?: string;
  /** Replaces the chevron of a card that can be pressed. */
  trailing?: ReactNode;
  /** Goes under the caption. */
  children?: ReactNode;
  onPress?: () => void;
}

export function RowCard({ icon, tone, title, caption, trailing, children, onPress }: RowCardProps) {
  return (
    <Card onPress={onPress}>
      <Row>
        {typeof icon === 'string' ? <IconAvatar icon={icon} tone={tone} /> : icon}
        <Stack gap="xs" grow>
          <AppText variant="title">{title}</AppText>
          {caption ? <AppText color="muted">{caption}</AppText> : null}
          {children}
        </Stack>
        {trailing ?? (onPress && <Icon name="chevron-right" />)}
      </Row>
    </Card>
  );
}
