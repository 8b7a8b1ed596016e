import { Card } from '@prumo/ui/cards/Card';
import { IconAvatar } from '@prumo/ui/cards/IconAvatar';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon, type IconName } from '@prumo/ui/theme/Icon';
import type { ReactNode } from 'react';

interface FeatureCardProps {
  icon: IconName;
  label: string;
  title: string;
  /** Marks the card as waiting for the user. */
  urgent?: boolean;
  children: ReactNode;
  onPress: () => void;
}

/** A row card whose title needs a label over it to say what it is. */
export function FeatureCard({ icon, label, title, urgent, children, onPress }: FeatureCardProps) {
  return (
    <Card border={urgent ? 'primary' : undefined} onPress={onPress}>
      <Row>
        <IconAvatar icon={icon} />
        <Stack gap="xs" grow>
          <AppText variant="overline" color="primary">
            {label}
          </AppText>
          <AppText variant="title">{title}</AppText>
          {children}
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
