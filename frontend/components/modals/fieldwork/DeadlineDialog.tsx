import { formatDay, weekdayName } from '@prumo/domain/rules/dates';
import type { Deadline, EsocialEvent } from '@prumo/domain/rules/esocial';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { Dialog } from '@prumo/ui/feedback/Dialog';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { AppText } from '@prumo/ui/theme/AppText';

const RULES: Record<Deadline['rule'], string> = {
  'at-once': 'Em caso de morte, o envio é imediato, mesmo em fim de semana ou feriado.',
  'next-business-day': 'O prazo é o primeiro dia útil depois do acidente.',
  fifteenth: 'O prazo é o dia 15 do mês seguinte ou, se ele não for útil, o próximo dia útil.',
};

interface DeadlineDialogProps {
  event: EsocialEvent;
  deadline: Deadline;
  onClose: () => void;
}

export function DeadlineDialog({ event, deadline, onClose }: DeadlineDialogProps) {
  const { day, rule, skipped, weekendsOnly } = deadline;
  return (
    <Dialog title={`${event.type} de ${formatDay(event.date)}`} onClose={onClose}>
      <HeroCard label={rule === 'at-once' ? 'Envie de imediato' : 'Envie até'}>
        <AppText variant="pageTitle" color="onBrand">
          {formatDay(day)}
        </AppText>
        <AppText variant="reading" color="onBrand">
          {weekdayName(day)}
        </AppText>
      </HeroCard>
      <AppText>{RULES[rule]}</AppText>
      {skipped.length > 0 && (
        <Fieldset legend="Dias que não contam">
          {skipped.map(({ day, reason }) => (
            <DetailLine
              key={day}
              icon="calendar-remove-outline"
              text={`${formatDay(day)}: ${reason}`}
            />
          ))}
        </Fieldset>
      )}
      {weekendsOnly && (
        <Notice
          tone="warning"
          message={`Este aparelho não tem a lista de feriados de ${day.slice(0, 4)}: só os fins de semana foram considerados.`}
        />
      )}
      <AppText variant="caption" color="muted">
        Segue o Manual de Orientação do eSocial, versão S-1.3. Feriados locais e pontos facultativos
        contam como dias úteis.
      </AppText>
    </Dialog>
  );
}
