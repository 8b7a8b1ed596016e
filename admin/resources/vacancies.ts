import { STATES } from '@prumo/domain/models/fieldwork';
import { brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import { oldestVisiblePosting } from '@prumo/domain/rules/vacancies';
import { describeResource } from './describeResource';

function timingOf(postedAt: string, today: string) {
  if (postedAt > today) return 'scheduled';
  return postedAt < oldestVisiblePosting(today) ? 'expired' : undefined;
}

export const vacancies = describeResource('vacancies', {
  title: 'Vagas',
  subtitle: 'Cada vaga fica no app por 30 dias a partir da data do anúncio.',
  icon: 'briefcase-outline',
  addTitle: 'Nova vaga',
  editTitle: 'Editar vaga',
  rowOf: ({ role, city, state, postedAt }, now) => ({
    title: role,
    caption: `${formatDay(postedAt)} · ${city}/${state}`,
    timing: timingOf(postedAt, brasiliaDayOf(now)),
  }),
  fields: [
    { kind: 'text', name: 'role', label: 'Cargo' },
    { kind: 'text', name: 'city', label: 'Cidade' },
    {
      kind: 'select',
      name: 'state',
      label: 'Estado',
      options: STATES.map((state) => ({ value: state, label: state })),
    },
    { kind: 'text', name: 'summary', label: 'Resumo', lines: 4 },
    { kind: 'url', name: 'applyUrl', label: 'Endereço para se candidatar' },
    {
      kind: 'date',
      name: 'postedAt',
      label: 'Data do anúncio',
      hint: 'A vaga aparece no app nesta data e nos 30 dias seguintes.',
    },
  ],
  defaults: (now) => ({ postedAt: brasiliaDayOf(now) }),
});
