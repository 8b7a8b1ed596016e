import { nrId } from '@prumo/domain/models/fields';
import { nrEntrySchema, nrSchema } from '@prumo/domain/models/nr';
import { z } from 'zod';
import { getNr, listNrEntries, listNrs } from '../services/nrs/catalogue';
import type { Controller } from './controller';
import { createNrLists } from './nrLists';
import { sendPrepared } from './replyCache';

const listQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0).describe('Only NRs above this version'),
  body: z.enum(['true', 'false']).default('true').describe('false leaves bodyMarkup out'),
});

export const nrsController: Controller = async (app, { context, cache }) => {
  const loadEntries = async () => z.array(nrEntrySchema).parse(await listNrEntries(context));
  const listWithoutBodies = createNrLists(loadEntries);
  const listWithBodies = createNrLists(async () => z.array(nrSchema).parse(await listNrs(context)));

  app.get(
    '/nrs',
    {
      schema: {
        summary: 'The NRs, in number order',
        querystring: listQuerySchema,
        response: { 200: z.array(nrSchema.partial({ bodyMarkup: true })) },
      },
    },
    async ({ query: { since, body } }, reply) => {
      const catalogue = await cache.prepare('nrs', loadEntries);
      if (body === 'false' && since === 0) return sendPrepared(reply, catalogue);
      const list = body === 'true' ? listWithBodies : listWithoutBodies;
      return sendPrepared(reply, await list(since, catalogue.etag));
    },
  );

  app.get(
    '/nrs/:id',
    {
      schema: {
        summary: 'One NR, with its body',
        params: z.object({ id: nrId }),
        response: { 200: nrSchema },
      },
    },
    ({ params: { id } }, reply) =>
      cache.send(
        reply,
        id,
        async () => nrSchema.parse(await getNr(context, id)),
        () => listNrEntries(context),
      ),
  );
};
