import { StyleSheet } from 'react-native';
import { Row } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from '../theme/Icon';

interface DetailLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** One fact of a record, led by a small icon. */
export function DetailLine({ icon, text, color = 'muted' }: DetailLineProps) {
  return (
    <Row gap="sm" style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <AppText color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, text: { flexShrink: 1 } });
