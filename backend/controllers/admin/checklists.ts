import { revisionQuerySchema } from '@prumo/domain/dtos/revision';
import {
  checklistEditSchema,
  checklistInputSchema,
  checklistSchema,
  checklistSummarySchema,
} from '@prumo/domain/models/checklist';
import { uuid } from '@prumo/domain/models/fields';
import { z } from 'zod';
import {
  deleteChecklist,
  editChecklist,
  getChecklist,
  publishChecklist,
  summarizeChecklists,
} from '../../services/checklists';
import type { Controller } from '../controller';

/** Fits the longest checklist that the schema takes. */
const BODY_LIMIT = 3 * 1024 * 1024;

export const adminChecklistsController: Controller = async (app, { context }) => {
  const params = z.object({ id: uuid });

  app.get(
    '/checklists',
    { schema: { summary: 'The checklists', response: { 200: z.array(checklistSummarySchema) } } },
    () => summarizeChecklists(context),
  );

  app.get(
    '/checklists/:id',
    { schema: { summary: 'A checklist', params, response: { 200: checklistSchema } } },
    (request) => getChecklist(context, request.params.id),
  );

  app.post(
    '/checklists',
    {
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Publish a new checklist',
        body: checklistInputSchema,
        response: { 201: checklistSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await publishChecklist(context, body)),
  );

  app.put(
    '/checklists/:id',
    {
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Publish the next version of a checklist',
        params,
        body: checklistEditSchema,
        response: { 200: checklistSchema },
      },
    },
    (request) => editChecklist(context, request.params.id, request.body),
  );

  app.delete(
    '/checklists/:id',
    {
      schema: {
        summary: 'Delete a checklist, given its newest version',
        params,
        querystring: revisionQuerySchema,
      },
    },
    async (request, reply) => {
      await deleteChecklist(context, request.params.id, request.query.revision);
      return reply.code(204).send();
    },
  );
};
