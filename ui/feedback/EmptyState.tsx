import { StyleSheet } from 'react-native';
import { IconAvatar } from '../cards/IconAvatar';
import { Button, type ButtonProps } from '../fields/Button';
import { Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import type { IconName } from '../theme/Icon';
import { SPACE } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Stack style={styles.state}>
      <IconAvatar icon={icon} size={80} />
      <AppText variant="title" centered>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" centered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: SPACE.lg },
});
