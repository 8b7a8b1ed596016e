import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';

export function RaceRules() {
  return (
    <Fieldset legend="Como funciona">
      <DetailLine
        icon="numeric-1-circle-outline"
        text="Você tem um voto por semana, até domingo às 23h59 de Brasília, e vence o tema mais votado ou, no empate, o que vem antes na lista."
      />
      <DetailLine
        icon="numeric-2-circle-outline"
        text="Cada semana conta para o mês do seu domingo, e o tema com mais vitórias vira a palestra do mês seguinte."
      />
      <DetailLine
        icon="numeric-3-circle-outline"
        text="Se as vitórias empatarem, ganha o tema com mais votos no mês e, depois, o que venceu primeiro."
      />
    </Fieldset>
  );
}
