import { describeResource } from './describeResource';

export const tips = describeResource('tips', {
  title: 'Dicas',
  subtitle: 'Orientações curtas, que o app agrupa por tema.',
  icon: 'lightbulb-outline',
  addTitle: 'Nova dica',
  editTitle: 'Editar dica',
  importable: true,
  rowOf: ({ topic, title, body }) => ({ title, caption: `${topic} · ${body}` }),
  fields: [
    {
      kind: 'text',
      name: 'topic',
      label: 'Tema',
      hint: 'Como EPI, CAT ou CIPA. Um nome novo cria outro grupo no app.',
    },
    { kind: 'text', name: 'title', label: 'Título' },
    { kind: 'text', name: 'body', label: 'Texto', lines: 6 },
  ],
});
