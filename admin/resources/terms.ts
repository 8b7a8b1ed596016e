import { describeResource } from './describeResource';

export const terms = describeResource('terms', {
  title: 'Dicionário',
  subtitle: 'Os termos técnicos que o app lista de A a Z.',
  icon: 'alphabetical-variant',
  addTitle: 'Novo termo',
  editTitle: 'Editar termo',
  importable: true,
  rowOf: ({ term, definition }) => ({ title: term, caption: definition }),
  fields: [
    { kind: 'text', name: 'term', label: 'Termo' },
    { kind: 'text', name: 'definition', label: 'Definição', lines: 5 },
  ],
});
