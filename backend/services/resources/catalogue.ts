import { randomUUID } from 'node:crypto';
import type { ResourceInput, ResourceName } from '@prumo/domain/dtos/resources';
import { desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { dailyTalks, holidays, indicators, news, vacancies } from '../../data/tables/fieldwork';
import { books, courses, questions, terms, tips } from '../../data/tables/study';
import { folded } from '../../data/textSearch';

interface Resource<Input> {
  table: PgTable & Record<'id' | 'published' | 'revision', PgColumn>;
  searched: SQLWrapper[];
  order: (PgColumn | SQL)[];
  /** What an editor is told when a unique column is taken. */
  duplicate?: string;
  /** Adds what the server, not the editor, decides. */
  complete?: (input: Input) => Partial<Input>;
}

const asTyped = (day: PgColumn) => sql`to_char(${day}, 'DD/MM/YYYY')`;

export const RESOURCES: { [Name in ResourceName]: Resource<ResourceInput<Name>> } = {
  terms: { table: terms, searched: [terms.term, terms.definition], order: [folded(terms.term)] },
  tips: {
    table: tips,
    searched: [tips.topic, tips.title, tips.body],
    order: [folded(tips.topic), folded(tips.title)],
  },
  books: {
    table: books,
    searched: [books.title, books.authors, books.summary],
    order: [folded(books.title)],
  },
  questions: {
    table: questions,
    searched: [questions.board, questions.exam, questions.year, questions.topic, questions.stem],
    order: [desc(questions.year), questions.board, questions.exam, questions.topic, questions.stem],
  },
  courses: {
    table: courses,
    searched: [courses.title, courses.summary],
    order: [courses.paid, folded(courses.title)],
    complete: ({ lessons }) => ({
      lessons: lessons.map((lesson) => ({ ...lesson, id: lesson.id ?? randomUUID() })),
    }),
  },
  'daily-talks': {
    table: dailyTalks,
    searched: [asTyped(dailyTalks.date), dailyTalks.title, dailyTalks.topic],
    order: [desc(dailyTalks.date)],
    duplicate: 'Já existe um DDS nesta data, publicado ou em rascunho. Escolha outro dia.',
  },
  news: { table: news, searched: [news.title, news.summary], order: [desc(news.publishedAt)] },
  vacancies: {
    table: vacancies,
    searched: [vacancies.role, vacancies.city, vacancies.state, vacancies.summary],
    order: [desc(vacancies.postedAt)],
  },
  indicators: {
    table: indicators,
    searched: [indicators.group, indicators.label, indicators.period, indicators.source],
    order: [indicators.position, folded(indicators.label)],
  },
  holidays: {
    table: holidays,
    searched: [asTyped(holidays.date), holidays.name],
    order: [holidays.date],
    duplicate: 'Já existe um feriado nesta data, publicado ou em rascunho.',
  },
};

/** The id breaks ties, so that no record repeats or goes missing between pages. */
export function stableOrder(name: ResourceName) {
  const { order, table } = RESOURCES[name];
  return [...order, desc(table.id)];
}
