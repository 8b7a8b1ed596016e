import type { Lesson } from '@prumo/domain/models/study';
import { countOf } from '@prumo/domain/rules/text';
import { describeResource, type Field, PROSE_HINT } from './describeResource';

export const LESSON_FIELDS: Field<keyof Lesson>[] = [
  { kind: 'text', name: 'title', label: 'Título da aula' },
  { kind: 'text', name: 'body', label: 'Texto da aula', lines: 12, hint: PROSE_HINT },
  { kind: 'url', name: 'videoUrl', label: 'Endereço do vídeo (opcional)', nullable: true },
];

export const newLesson = () => ({ title: '', body: '', videoUrl: null });

export const courses = describeResource('courses', {
  title: 'Cursos',
  subtitle: 'Cursos gratuitos e pagos, com suas aulas em ordem.',
  icon: 'school-outline',
  addTitle: 'Novo curso',
  editTitle: 'Editar curso',
  rowOf: ({ title, paid, lessons }) => ({
    title,
    caption: `${paid ? 'Pago' : 'Gratuito'} · ${countOf(lessons.length, 'aula', 'aulas')}`,
  }),
  fields: [
    { kind: 'text', name: 'title', label: 'Título' },
    { kind: 'text', name: 'summary', label: 'Descrição (opcional)', lines: 3 },
  ],
  defaults: () => ({ paid: false, lessons: [newLesson()] }),
});
