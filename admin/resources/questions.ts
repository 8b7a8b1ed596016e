import { MIN_OPTIONS } from '@prumo/domain/models/study';
import { describeResource } from './describeResource';

const TITLE_LENGTH = 170;

export const questions = describeResource('questions', {
  title: 'Questões',
  subtitle: 'As perguntas do quiz, por banca, prova e tema.',
  icon: 'help-circle-outline',
  addTitle: 'Nova questão',
  editTitle: 'Editar questão',
  importable: true,
  rowOf: ({ stem, board, exam, year, topic }) => ({
    title: stem.length > TITLE_LENGTH ? `${stem.slice(0, TITLE_LENGTH)}…` : stem,
    caption: `${board} · ${exam} · ${year} · ${topic}`,
  }),
  fields: [
    { kind: 'text', name: 'board', label: 'Banca' },
    { kind: 'text', name: 'exam', label: 'Prova' },
    { kind: 'number', name: 'year', label: 'Ano' },
    { kind: 'text', name: 'topic', label: 'Tema' },
    { kind: 'text', name: 'stem', label: 'Enunciado', lines: 4 },
  ],
  defaults: () => ({ options: Array<string>(MIN_OPTIONS).fill(''), explanation: '' }),
});
