import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Card } from '../cards/Card';
import { AppText } from '../theme/AppText';
import { SPACE, TOUCH_TARGET } from '../theme/tokens';
import type { FieldProps } from './TextField';

export function SwitchField({ label, hint, value, disabled, onChange }: FieldProps<boolean>) {
  return (
    <Card style={styles.row}>
      {/* The words switch it too, since the switch alone is small for a thumb. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <AppText variant="title">{label}</AppText>
        {hint ? <AppText color="muted">{hint}</AppText> : null}
      </Pressable>
      {/* A phone's switch ignores aria-label. */}
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', gap: SPACE.xs },
});
