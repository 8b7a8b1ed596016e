import { describeResource } from './describeResource';

export const books = describeResource('books', {
  title: 'Livros',
  subtitle: 'Publicações gratuitas em PDF, que o app baixa para ler sem internet.',
  icon: 'bookshelf',
  addTitle: 'Novo livro',
  editTitle: 'Editar livro',
  rowOf: ({ title, summary }) => ({ title, caption: summary }),
  fields: [
    { kind: 'text', name: 'title', label: 'Título' },
    { kind: 'text', name: 'authors', label: 'Autores (opcional)' },
    { kind: 'number', name: 'year', label: 'Ano (opcional)' },
    { kind: 'text', name: 'summary', label: 'Descrição', lines: 3 },
    {
      kind: 'url',
      name: 'pdfUrl',
      label: 'Endereço do PDF',
      hint: 'O do próprio arquivo, e não o da página que o apresenta.',
    },
    {
      kind: 'url',
      name: 'coverUrl',
      label: 'Endereço da capa (opcional)',
      hint: 'Sem imagem, o app desenha uma capa com o título.',
      nullable: true,
    },
  ],
});
