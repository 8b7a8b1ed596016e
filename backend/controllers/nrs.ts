import { nrId } from '@prumo/domain/models/fields';
import { nrEntrySchema, nrSchema } from '@prumo/domain/models/nr';
import { z } from 'zod';
import { getNr, listNrEntries } from '../services/nrs/catalogue';
import type { Controller } from './controller';
import { createNrLists } from './nrLists';
import { sendPrepared } from './replyCache';

const listQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0).describe('Only NRs above this version'),
  body: z.enum(['true', 'false']).default('true').describe('false leaves bodyMarkup out'),
});

export const nrsController: Controller = async (app, { context, cache }) => {
  const listWithBodies = createNrLists(context);

  app.get(
    '/nrs',
    {
      // Every phone asks daily, and this header, which only pages need, is a third of the answer.
      helmet: { contentSecurityPolicy: false },
      schema: {
        summary: 'The NRs, in number order',
        querystring: listQuerySchema,
        response: { 200: z.array(nrSchema.partial({ bodyMarkup: true })) },
      },
    },
    async ({ query: { since, body } }, reply) => {
      if (body === 'true') return sendPrepared(reply, await listWithBodies(since));
      return cache.send(reply, `nrs since ${since}`, async () => {
        const entries = z.array(nrEntrySchema).parse(await listNrEntries(context));
        return entries.filter(({ version }) => version > since);
      });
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
      cache.send(reply, id, async () => nrSchema.parse(await getNr(context, id))),
  );
};
