import { errorReplySchema, Refusal } from '@prumo/domain/dtos/errors';
import { caNumber, caRecordSchema } from '@prumo/domain/models/ca';
import { brasiliaDayOf } from '@prumo/domain/rules/dates';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { createCaMemory } from '../services/ca/memory';
import { readCaBase } from '../services/ca/records';
import type { Controller } from './controller';

const HEADERS = { 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-cache' };

export const caController: Controller = async (app, { context, cache }) => {
  const recall = createCaMemory(context);

  /** All that an answer depends on besides its number. The reply cache rereads it each second. */
  async function readEdition() {
    const base = await readCaBase(context);
    if (!base) throw new Refusal('ca_base_unavailable');
    return [base.id, brasiliaDayOf(context.clock())];
  }

  async function sendCa(reply: FastifyReply, number: string) {
    const edition = await cache.prepare('ca-edition', readEdition);
    const json = await recall(edition.etag, Number(number));
    if (!json) throw new Refusal('not_found', 'CA não encontrado');
    return reply.headers(HEADERS).send(json);
  }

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
    ({ params }, reply) => sendCa(reply, params.number),
  );
};
