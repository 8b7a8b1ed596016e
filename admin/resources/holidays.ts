import { formatDay, weekdayName } from '@prumo/domain/rules/dates';
import { describeResource } from './describeResource';

export const holidays = describeResource('holidays', {
  title: 'Feriados',
  subtitle: 'Os feriados nacionais que a calculadora do eSocial pula ao contar um prazo.',
  icon: 'calendar-outline',
  addTitle: 'Novo feriado',
  editTitle: 'Editar feriado',
  rowOf: ({ name, date }) => ({ title: name, caption: `${formatDay(date)}, ${weekdayName(date)}` }),
  fields: [
    { kind: 'date', name: 'date', label: 'Data' },
    {
      kind: 'text',
      name: 'name',
      label: 'Nome',
      hint: 'Só feriados nacionais. Incluir Carnaval ou Corpus Christi faria o app mostrar um prazo tarde demais.',
    },
  ],
});
