import { Button, type ButtonProps } from '@prumo/ui/fields/Button';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import type { Tone } from '@prumo/ui/theme/colors';
import { Icon, type IconName } from '@prumo/ui/theme/Icon';
import { SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { StyleSheet, View } from 'react-native';

interface NrBannerProps {
  icon: IconName;
  tone: Tone;
  message: string;
  action?: ButtonProps;
}

/** A notice slim enough to stay over the text for as long as it is read. */
export function NrBanner({ icon, tone, message, action }: NrBannerProps) {
  const colors = useColors();
  const look = { backgroundColor: colors[`${tone}Container`], borderColor: colors.page };
  return (
    <Row role="status" gap="sm" style={[styles.banner, look]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText variant="captionBold" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.lg, borderBottomWidth: 1 },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '40%' },
});
