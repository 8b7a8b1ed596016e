import { monthLabel } from '@prumo/domain/rules/talkWording';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';

interface MonthBarProps {
  month: string;
  earlier?: string;
  later?: string;
  onChange: (month: string) => void;
}

/** Draws nothing while there is no other month to go to. */
export function MonthBar({ month, earlier, later, onChange }: MonthBarProps) {
  if (!earlier && !later) return null;
  const goingTo = (other?: string) => ({
    disabled: !other,
    onPress: () => other && onChange(other),
  });
  return (
    <BottomBar>
      <Row>
        <IconButton tonal icon="chevron-left" label="Mês anterior" {...goingTo(earlier)} />
        <Stack grow>
          <AppText variant="label" centered accessibilityLiveRegion="polite">
            {monthLabel(month)}
          </AppText>
        </Stack>
        <IconButton tonal icon="chevron-right" label="Próximo mês" {...goingTo(later)} />
      </Row>
    </BottomBar>
  );
}
