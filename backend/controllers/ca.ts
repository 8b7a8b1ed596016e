import { errorReplySchema } from '@prumo/domain/dtos/errors';
import { caNumber, caRecordSchema } from '@prumo/domain/models/ca';
import { z } from 'zod';
import { createCaLookUp } from '../services/ca/lookUp';
import type { Controller } from './controller';

export const caController: Controller = async (app, { context }) => {
  const lookUp = createCaLookUp(context);
  app.get(
    '/ca/:number',
    {
      compress: false,
      schema: {
        summary: 'A CA, with its status as of today',
        params: z.object({ number: caNumber }),
        response: { 200: caRecordSchema, 404: errorReplySchema, 503: errorReplySchema },
      },
    },
    ({ params }, reply) => {
      reply.header('cache-control', 'no-cache');
      return lookUp(params.number);
    },
  );
};
