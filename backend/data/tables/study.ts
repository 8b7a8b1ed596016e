import type { Lesson } from '@prumo/domain/models/study';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { publishable } from '../columns';

export const terms = pgTable('terms', {
  ...publishable(),
  term: text().notNull(),
  definition: text().notNull(),
});

export const tips = pgTable('tips', {
  ...publishable(),
  topic: text().notNull(),
  title: text().notNull(),
  body: text().notNull(),
});

export const books = pgTable('books', {
  ...publishable(),
  title: text().notNull(),
  authors: text().notNull(),
  year: integer(),
  summary: text().notNull(),
  pdfUrl: text().notNull(),
  coverUrl: text(),
});

export const questions = pgTable('questions', {
  ...publishable(),
  board: text().notNull(),
  exam: text().notNull(),
  year: integer().notNull(),
  topic: text().notNull(),
  stem: text().notNull(),
  options: jsonb().$type<string[]>().notNull(),
  correctIndex: integer().notNull(),
  explanation: text().notNull(),
});

export const courses = pgTable('courses', {
  ...publishable(),
  title: text().notNull(),
  summary: text().notNull(),
  paid: boolean().notNull(),
  lessons: jsonb().$type<Lesson[]>().notNull(),
});
