import { monthLabel } from '@prumo/domain/rules/dates';
import { StepperBar } from '@prumo/ui/layouts/StepperBar';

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
    <StepperBar
      label={monthLabel(month)}
      back={{ label: 'Mês anterior', ...goingTo(earlier) }}
      forward={{ label: 'Próximo mês', ...goingTo(later) }}
    />
  );
}
