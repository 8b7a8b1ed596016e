import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Controller } from './controller';

const PATIENCE_MS = 5000;

export const healthController: Controller = async (app, { context }) => {
  const schema = {
    summary: '200 when the database answers, else 503',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema, handlerTimeout: PATIENCE_MS }, async () => {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
};
