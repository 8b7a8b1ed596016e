import { boolean, customType, integer, uuid } from 'drizzle-orm/pg-core';
import pg from 'pg';

const parseInstant: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

/** A timestamptz that is an ISO 8601 UTC string in code, as it is in the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => parseInstant(value).toISOString(),
});

export const randomId = () => uuid().primaryKey().defaultRandom();

/** Rises on every edit, so that a save based on an older copy can be refused. */
export const revision = () => integer().notNull().default(1);

/** What every record that editors draft and publish has. */
export const publishable = () => ({
  id: randomId(),
  published: boolean().notNull().default(false),
  revision: revision(),
});
