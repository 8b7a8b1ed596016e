import {
  checklistEditSchema,
  checklistInputSchema,
  checklistSchema,
  checklistSummarySchema,
} from '@prumo/domain/models/checklist';
import { z } from 'zod';
import {
  deleteChecklist,
  editChecklist,
  getChecklist,
  publishChecklist,
  summarizeChecklists,
} from '../../services/checklists';
import type { Controller } from '../controller';
import { idParamsSchema, revisionQuerySchema } from './addressSchemas';

/** Fits the longest checklist that the schema takes. */
const BODY_LIMIT = 3 * 1024 * 1024;

export const adminChecklistsController: Controller = async (app, { context }) => {
  app.get(
    '/checklists',
    { schema: { summary: 'The checklists', response: { 200: z.array(checklistSummarySchema) } } },
    () => summarizeChecklists(context),
  );

  app.get(
    '/checklists/:id',
    {
      schema: {
        summary: 'A checklist',
        params: idParamsSchema,
        response: { 200: checklistSchema },
      },
    },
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
        params: idParamsSchema,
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
        params: idParamsSchema,
        querystring: revisionQuerySchema,
      },
    },
    async (request, reply) => {
      await deleteChecklist(context, request.params.id, request.query.revision);
      return reply.code(204).send();
    },
  );
};
