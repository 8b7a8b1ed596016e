import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import type { Plan } from '../../../services/billing';

const PERIODS = {
  monthly: { title: 'Plano mensal', unit: 'mês' },
  annual: { title: 'Plano anual', unit: 'ano' },
};

interface PlanChoicesProps {
  plans: readonly Plan[];
  chosen: Plan;
  onChoose: (planId: string) => void;
}

export function PlanChoices({ plans, chosen, onChoose }: PlanChoicesProps) {
  return (
    <Stack>
      <Stack gap="sm" role="radiogroup" aria-label="Planos">
        {plans.map(({ id, period, price }) => (
          <ChoiceCard
            key={id}
            title={PERIODS[period].title}
            caption={`${price} por ${PERIODS[period].unit}`}
            selected={id === chosen.id}
            onPress={() => onChoose(id)}
          />
        ))}
      </Stack>
      <AppText variant="caption" color="muted">
        A loja de aplicativos cobra e renova a assinatura até você cancelar por lá.
      </AppText>
    </Stack>
  );
}
