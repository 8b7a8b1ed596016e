import { date, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, publishable } from '../columns';

export const dailyTalks = pgTable('daily_talks', {
  ...publishable(),
  date: date().notNull().unique(),
  title: text().notNull(),
  topic: text().notNull(),
  minutes: integer().notNull(),
  body: text().notNull(),
});

export const news = pgTable(
  'news',
  {
    ...publishable(),
    title: text().notNull(),
    summary: text().notNull(),
    url: text().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [index('news_order').on(table.publishedAt, table.id)],
);

export const vacancies = pgTable(
  'vacancies',
  {
    ...publishable(),
    role: text().notNull(),
    city: text().notNull(),
    state: text().notNull(),
    summary: text().notNull(),
    applyUrl: text().notNull(),
    postedAt: date().notNull(),
  },
  (table) => [index('vacancies_order').on(table.postedAt, table.id)],
);

export const indicators = pgTable('indicators', {
  ...publishable(),
  group: text().notNull(),
  label: text().notNull(),
  value: doublePrecision().notNull(),
  unit: text().notNull(),
  period: text().notNull(),
  source: text().notNull(),
  position: integer().notNull(),
});

export const holidays = pgTable('holidays', {
  ...publishable(),
  date: date().notNull().unique(),
  name: text().notNull(),
});
