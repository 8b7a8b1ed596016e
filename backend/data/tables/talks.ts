import type { Talk } from '@prumo/domain/models/talk';
import {
  boolean,
  date,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, randomId, revision } from '../columns';

export const themes = pgTable('themes', {
  id: randomId(),
  /** The name without case, accents or extra spaces. */
  key: text().notNull().unique(),
  name: text().notNull(),
  description: text().notNull(),
});

/** Whoever votes in, edits or closes a poll locks its row first. */
export const polls = pgTable('polls', {
  id: randomId(),
  weekStart: date().notNull().unique(),
  talkMonth: text().notNull(),
  /** Its result is recorded, so it takes no vote even from a server whose clock lags. */
  settled: boolean().notNull().default(false),
  winnerOptionId: uuid(),
  revision: revision(),
});

export const pollOptions = pgTable(
  'poll_options',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    id: uuid().notNull().defaultRandom(),
    /** The order of creation, which breaks a tie. */
    sequence: integer().notNull(),
    themeId: uuid()
      .notNull()
      .references(() => themes.id),
    // The wording is the option's own, so that correcting it changes no other poll.
    theme: text().notNull(),
    description: text().notNull(),
    votes: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.pollId, table.id] })],
);

export const votes = pgTable(
  'votes',
  {
    pollId: uuid().notNull(),
    installationId: uuid().notNull(),
    optionId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pollId, table.installationId] }),
    foreignKey({
      name: 'votes_option',
      columns: [table.pollId, table.optionId],
      foreignColumns: [pollOptions.pollId, pollOptions.id],
    }),
  ],
);

export const talks = pgTable('talks', {
  id: randomId(),
  month: text().notNull().unique(),
  theme: text().notNull(),
  decidedBy: text().$type<Talk['decidedBy']>().notNull(),
  contenders: jsonb().$type<Talk['contenders']>().notNull(),
  speaker: text().notNull(),
  credentials: text().notNull(),
  startsAt: instant(),
  durationMinutes: integer().notNull(),
  streamUrl: text(),
  recordingUrl: text(),
  revision: revision(),
});
