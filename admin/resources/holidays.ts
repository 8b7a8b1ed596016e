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
      hint: 'Só feriados nacionais. Não inclua Carnaval nem Corpus Christi: sem eles, o app dá a data mais segura.',
    },
  ],
});
