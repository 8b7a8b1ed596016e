import {
  editorPollSchema,
  newPollSchema,
  pollEditSchema,
  themeSchema,
} from '@prumo/domain/dtos/pollPlan';
import { isoDate } from '@prumo/domain/models/fields';
import { z } from 'zod';
import { createPoll, deletePoll, editPoll, listPolls } from '../../services/talks/pollPlanning';
import { listThemes } from '../../services/talks/themes';
import type { Controller } from '../controller';
import { idParamsSchema, revisionQuerySchema } from './addressSchemas';

export const adminPollsController: Controller = async (app, { context }) => {
  app.get(
    '/themes',
    { schema: { summary: 'The themes in use', response: { 200: z.array(themeSchema) } } },
    async () => listThemes(context),
  );

  app.get(
    '/polls',
    {
      schema: {
        summary: 'Every poll, or the last two up to a week, latest first',
        querystring: z.object({ upTo: isoDate.optional() }),
        response: { 200: z.array(editorPollSchema) },
      },
    },
    ({ query }) => listPolls(context, query.upTo),
  );

  app.post(
    '/polls',
    {
      schema: {
        summary: 'Plan a week’s poll',
        body: newPollSchema,
        response: { 201: editorPollSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await createPoll(context, body)),
  );

  app.put(
    '/polls/:id',
    {
      schema: {
        summary: 'Change a poll’s options, or only their wording once it has a vote',
        params: idParamsSchema,
        body: pollEditSchema,
        response: { 200: editorPollSchema },
      },
    },
    (request) => editPoll(context, request.params.id, request.body),
  );

  app.delete(
    '/polls/:id',
    {
      schema: {
        summary: 'Delete a poll that has no votes',
        params: idParamsSchema,
        querystring: revisionQuerySchema,
      },
    },
    async (request, reply) => {
      await deletePoll(context, request.params.id, request.query.revision);
      return reply.code(204).send();
    },
  );
};
