import { talkSchema } from '@prumo/domain/models/talk';
import { z } from 'zod';
import { listTalks } from '../services/talks/talks';
import type { Controller } from './controller';

export const talksController: Controller = async (app, { context, cache }) => {
  const list = z.array(talkSchema);
  const schema = { summary: 'The monthly talks, latest first', response: { 200: list } };
  app.get('/talks', { schema }, (_request, reply) => {
    // Races end and talks start on the minute, so no copy is kept from one minute into the next.
    const minute = Math.floor(context.clock().getTime() / 60_000);
    return cache.send(reply, `talks ${minute}`, async () => list.parse(await listTalks(context)));
  });
};
