import { brasiliaDayOf, formatDay, weekdayName } from '@prumo/domain/rules/dates';
import { describeResource, PROSE_HINT } from './describeResource';

export const dailyTalks = describeResource('daily-talks', {
  title: 'DDS',
  subtitle: 'Um diálogo de segurança por dia. Em dia sem DDS, o app mostra o anterior.',
  icon: 'bullhorn-outline',
  addTitle: 'Novo DDS',
  editTitle: 'Editar DDS',
  rowOf: ({ title, date, topic, minutes }, now) => ({
    title,
    caption: `${formatDay(date)}, ${weekdayName(date)} · ${topic} · ${minutes} min`,
    timing: date > brasiliaDayOf(now) ? 'scheduled' : undefined,
  }),
  fields: [
    { kind: 'date', name: 'date', label: 'Data', hint: 'Cada dia tem um só DDS.' },
    { kind: 'text', name: 'title', label: 'Título' },
    { kind: 'text', name: 'topic', label: 'Tema' },
    { kind: 'number', name: 'minutes', label: 'Duração em minutos' },
    { kind: 'text', name: 'body', label: 'Texto', lines: 14, hint: PROSE_HINT },
  ],
  defaults: () => ({ minutes: 5 }),
});
