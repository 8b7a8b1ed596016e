import { brasiliaDayOf, brasiliaTimeOf, formatDay } from '@prumo/domain/rules/dates';
import { describeResource } from './describeResource';

export const news = describeResource('news', {
  title: 'Notícias',
  subtitle: 'As três mais recentes também aparecem no início do app.',
  icon: 'newspaper-variant-outline',
  addTitle: 'Nova notícia',
  editTitle: 'Editar notícia',
  rowOf({ title, summary, publishedAt }, now) {
    const instant = new Date(publishedAt);
    return {
      title,
      caption: `${formatDay(brasiliaDayOf(instant))}, ${brasiliaTimeOf(instant)} · ${summary}`,
      timing: instant > now ? 'scheduled' : undefined,
    };
  },
  fields: [
    { kind: 'text', name: 'title', label: 'Título' },
    { kind: 'text', name: 'summary', label: 'Resumo', lines: 4 },
    { kind: 'url', name: 'url', label: 'Endereço da notícia' },
    {
      kind: 'instant',
      name: 'publishedAt',
      label: 'Data de publicação',
      hint: 'Antes desta data e hora, a notícia não aparece no app.',
    },
  ],
  defaults: (now) => ({ publishedAt: now.toISOString() }),
});
