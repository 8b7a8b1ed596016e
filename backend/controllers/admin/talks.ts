import { editorTalkSchema, newTalkSchema, talkEditSchema } from '@prumo/domain/dtos/talkBooking';
import { isoMonth } from '@prumo/domain/models/fields';
import { z } from 'zod';
import { chooseTalk, editTalk, listTalks } from '../../services/talks/talks';
import type { Controller } from '../controller';
import { idParamsSchema } from './addressSchemas';

export const adminTalksController: Controller = async (app, { context }) => {
  app.get(
    '/talks',
    {
      schema: {
        summary: 'Every talk, latest first, or one month’s',
        querystring: z.object({ month: isoMonth.optional() }),
        response: { 200: z.array(editorTalkSchema) },
      },
    },
    ({ query }) => listTalks(context, query.month),
  );

  app.post(
    '/talks',
    {
      schema: {
        summary: 'Choose the talk of a month that had no winner',
        body: newTalkSchema,
        response: { 201: editorTalkSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await chooseTalk(context, body)),
  );

  app.put(
    '/talks/:id',
    {
      schema: {
        summary: 'Book a talk, or add its recording',
        params: idParamsSchema,
        body: talkEditSchema,
        response: { 200: editorTalkSchema },
      },
    },
    ({ params, body }) => editTalk(context, params.id, body),
  );
};
