import { Card } from '../cards/Card';
import { Row, Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import type { FieldProps } from './TextField';

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchField({ label, hint, value, disabled, onChange }: FieldProps<boolean>) {
  return (
    <Card
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row>
        <Stack gap="xs" grow>
          <AppText variant="title">{label}</AppText>
          {hint ? <AppText color="muted">{hint}</AppText> : null}
        </Stack>
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={48}
          color={value ? 'primary' : 'outline'}
        />
      </Row>
    </Card>
  );
}
