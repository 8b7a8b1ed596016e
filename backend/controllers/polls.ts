import {
  alreadyVotedSchema,
  comparableId,
  pollClosedSchema,
  voteSchema,
} from '@prumo/domain/dtos/vote';
import { isoMonth } from '@prumo/domain/models/fields';
import { type Poll, pollSchema, standingSchema } from '@prumo/domain/models/poll';
import { standingsOf } from '@prumo/domain/rules/pollRace';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { createBatcher } from '../services/batcher';
import { createBallotBox } from '../services/talks/ballotBox';
import { currentPoll, findPoll, pollsOfRace, raceMonths } from '../services/talks/polls';
import type { Controller } from './controller';
import { type Load, prepareReply, sendPrepared } from './replyCache';

const params = z.object({ id: comparableId });
const querystring = z.object({ month: isoMonth.optional() });
const pollList = z.array(pollSchema);

export const pollsController: Controller = async (app, { context, settings }) => {
  // Never cached: a reread, on any server, shows every vote that has been answered.
  const read = createBatcher(async ([load]: [Load, ...Load[]]) => prepareReply(await load()));
  const sendFresh = async (reply: FastifyReply, load: Load) =>
    sendPrepared(reply, await read(reply.request.url, load));

  app.get(
    '/polls/current',
    {
      schema: {
        summary: 'The open poll, or else the last closed one',
        response: { 200: pollSchema },
      },
    },
    (_request, reply) => sendFresh(reply, async () => pollSchema.parse(await currentPoll(context))),
  );

  app.get(
    '/polls',
    {
      schema: {
        summary: 'The started polls that count for a month',
        querystring,
        response: { 200: pollList },
      },
    },
    ({ query }, reply) =>
      sendFresh(reply, async () => pollList.parse(await pollsOfRace(context, query.month))),
  );

  app.get(
    '/polls/standings',
    {
      schema: {
        summary: 'Wins and votes by theme, from a month’s closed polls',
        querystring,
        response: { 200: z.array(standingSchema) },
      },
    },
    ({ query }, reply) =>
      sendFresh(reply, async () => standingsOf(await pollsOfRace(context, query.month))),
  );

  app.get(
    '/polls/months',
    { schema: { summary: 'The months with a started poll', response: { 200: z.array(isoMonth) } } },
    (_request, reply) => sendFresh(reply, () => raceMonths(context)),
  );

  app.get(
    '/polls/:id',
    { schema: { summary: 'One started poll', params, response: { 200: pollSchema } } },
    (request, reply) =>
      sendFresh(reply, async () => pollSchema.parse(await findPoll(context, request.params.id))),
  );

  const castVote = createBallotBox(context);
  // Votes that were committed together get the same poll, which is serialised once for them all.
  const bodies = new WeakMap<Poll, string>();
  function serialize(poll: Poll) {
    const body = bodies.get(poll) ?? JSON.stringify(poll);
    bodies.set(poll, body);
    return body;
  }

  app.post(
    '/polls/:id/votes',
    {
      compress: false,
      config: { rateLimit: { max: settings.WRITE_RATE_LIMIT } },
      schema: {
        summary: 'Vote, once for each installation',
        params,
        body: voteSchema,
        response: { 201: pollSchema, 409: alreadyVotedSchema, 410: pollClosedSchema },
      },
    },
    async (request, reply) => {
      const poll = await castVote(request.params.id, request.body);
      return reply
        .code(201)
        .type('application/json; charset=utf-8')
        .serializer(serialize)
        .send(poll);
    },
  );
};
