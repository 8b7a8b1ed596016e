import { pageOf } from '@prumo/domain/dtos/page';
import {
  draftBatchSchema,
  recordQuerySchema,
  recordStateSchema,
  RESOURCE_INPUTS,
  RESOURCE_NAMES,
} from '@prumo/domain/dtos/resources';
import { z } from 'zod';
import { readRecord, searchRecords } from '../../services/resources/readRecords';
import {
  createRecords,
  deleteRecord,
  publishDrafts,
  updateRecord,
} from '../../services/resources/writeRecords';
import type { Controller } from '../controller';
import { idParamsSchema, revisionQuerySchema } from './addressSchemas';

// Holds the largest valid course: 100 lessons of 20,000 characters, at 3 bytes each.
const RECORD_BYTES = 8 * 1024 * 1024;

const newState = z.object({ published: z.boolean().default(false) });
const changedState = recordStateSchema.omit({ id: true });

export const adminResourcesController: Controller = async (app, { context }) => {
  for (const name of RESOURCE_NAMES) {
    const input = RESOURCE_INPUTS[name];
    const record: z.ZodType = recordStateSchema.extend(input.shape);

    app.get(
      `/${name}`,
      {
        schema: {
          summary: `Search the ${name}, drafts included`,
          querystring: recordQuerySchema,
          response: { 200: pageOf(record) },
        },
      },
      ({ query }) => searchRecords(context, name, query),
    );

    app.get(
      `/${name}/:id`,
      {
        schema: {
          summary: `One of the ${name}`,
          params: idParamsSchema,
          response: { 200: record },
        },
      },
      ({ params: { id } }) => readRecord(context, name, id),
    );

    app.post(
      `/${name}`,
      {
        bodyLimit: RECORD_BYTES,
        schema: {
          summary: `Add to the ${name}`,
          body: z.intersection(input, newState),
          response: { 201: record },
        },
      },
      async ({ body }, reply) => {
        const [created] = await createRecords(context, name, [body], body);
        return reply.code(201).send(created);
      },
    );

    app.put(
      `/${name}/:id`,
      {
        bodyLimit: RECORD_BYTES,
        schema: {
          summary: `Change one of the ${name}, unless its revision has moved on`,
          params: idParamsSchema,
          body: z.intersection(input, changedState),
          response: { 200: record },
        },
      },
      ({ params: { id }, body }) => updateRecord(context, name, body, { ...body, id }),
    );

    app.post(
      `/${name}/publish`,
      {
        schema: {
          summary: `Publish the draft ${name} that a search finds`,
          body: draftBatchSchema,
        },
      },
      async ({ body }, reply) => {
        await publishDrafts(context, name, body);
        return reply.code(204).send();
      },
    );

    app.delete(
      `/${name}/:id`,
      {
        schema: {
          summary: `Delete one of the ${name}`,
          params: idParamsSchema,
          querystring: revisionQuerySchema,
        },
      },
      async ({ params: { id }, query }, reply) => {
        await deleteRecord(context, name, id, query.revision);
        return reply.code(204).send();
      },
    );
  }
};
