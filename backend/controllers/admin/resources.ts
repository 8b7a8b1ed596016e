import { pageOf } from '@prumo/domain/dtos/page';
import {
  recordQuerySchema,
  recordStateSchema,
  RESOURCE_INPUTS,
  RESOURCE_NAMES,
} from '@prumo/domain/dtos/resources';
import { z } from 'zod';
import { readRecord, searchRecords } from '../../services/resources/readRecords';
import { createRecords, deleteRecord, updateRecord } from '../../services/resources/writeRecords';
import type { Controller } from '../controller';

const params = recordStateSchema.pick({ id: true });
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
      { schema: { summary: `One of the ${name}`, params, response: { 200: record } } },
      ({ params: { id } }) => readRecord(context, name, id),
    );

    app.post(
      `/${name}`,
      {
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
        schema: {
          summary: `Change one of the ${name}, unless its revision has moved on`,
          params,
          body: z.intersection(input, changedState),
          response: { 200: record },
        },
      },
      ({ params: { id }, body }) => updateRecord(context, name, body, { ...body, id }),
    );

    app.delete(
      `/${name}/:id`,
      { schema: { summary: `Delete one of the ${name}`, params } },
      async ({ params: { id } }, reply) => {
        await deleteRecord(context, name, id);
        return reply.code(204).send();
      },
    );
  }
};
