import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../fields/Button';
import { Row, Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from '../theme/Icon';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const ICONS: Record<Tone, IconName> = {
  muted: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** A message that stays on the page for as long as it is true. */
export function Notice({ message, tone = 'primary', icon = ICONS[tone], action }: NoticeProps) {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <Stack
      gap="sm"
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor }]}
    >
      <Row>
        <Icon name={icon} color={tone} />
        <AppText style={styles.message}>{message}</AppText>
      </Row>
      {action && <Button variant="outlined" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.chip, padding: SPACE.md },
  message: { flex: 1 },
});
