import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const editors = pgTable('editors', {
  login: text().primaryKey(),
  passwordHash: text().notNull(),
});

export const signIns = pgTable('sign_ins', {
  tokenHash: text().primaryKey(),
  login: text()
    .notNull()
    .references(() => editors.login, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

export const passwordAttempts = pgTable('password_attempts', {
  login: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
