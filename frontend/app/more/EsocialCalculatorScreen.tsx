import { ACCIDENT, type EsocialEvent, esocialEventSchema } from '@prumo/domain/rules/esocial';
import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { Button } from '@prumo/ui/fields/Button';
import { FormDate, FormSwitch } from '@prumo/ui/fields/formFields';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useController } from 'react-hook-form';
import { DeadlineDialog } from '../../components/modals/fieldwork/DeadlineDialog';
import { useEsocialCalculator } from '../../hooks/fieldwork/useEsocialCalculator';

const EVENTS: Record<EsocialEvent['type'], { name: string; dateLabel: string; hint?: string }> = {
  'S-2210': { name: 'Acidente (CAT)', dateLabel: 'Data do acidente' },
  'S-2220': {
    name: 'Exame (ASO)',
    dateLabel: 'Data do exame',
    hint: 'No exame admissional, o prazo conta da admissão: informe a data dela.',
  },
  'S-2240': {
    name: 'Exposição a riscos',
    dateLabel: 'Data de início da condição',
    hint: 'A admissão, ou o dia em que a exposição mudou.',
  },
};

export function EsocialCalculatorScreen() {
  const {
    form: { control },
    result,
    calculate,
    closeResult,
  } = useEsocialCalculator();
  const { field: chosen } = useController({ control, name: 'type' });
  const { dateLabel, hint } = EVENTS[chosen.value];
  return (
    <Page>
      <PageTitle
        title="Calculadora do eSocial"
        subtitle="Veja até quando enviar um evento de SST."
      />
      <Fieldset legend="1. Evento">
        <Stack gap="sm" role="radiogroup" aria-label="Evento">
          {esocialEventSchema.shape.type.options.map((type) => (
            <ChoiceCard
              key={type}
              title={`${type} · ${EVENTS[type].name}`}
              selected={type === chosen.value}
              onPress={() => chosen.onChange(type)}
            />
          ))}
        </Stack>
      </Fieldset>
      <Fieldset legend="2. Ocorrência">
        <FormDate control={control} name="date" label={dateLabel} hint={hint} />
        {chosen.value === ACCIDENT && (
          <FormSwitch control={control} name="death" label="Houve morte" />
        )}
      </Fieldset>
      <Button icon="calculator-variant-outline" label="Calcular" onPress={calculate} />
      {result && <DeadlineDialog {...result} onClose={closeResult} />}
    </Page>
  );
}
