import { eventSchema } from '@prumo/domain/dtos/events';
import { createEventCounter } from '../services/statistics';
import type { Controller } from './controller';

export const eventsController: Controller = async (app, { context, settings }) => {
  const count = createEventCounter(context);
  app.post(
    '/events',
    {
      // Each route has a counter of its own, so statistics never use up a worksite's votes.
      config: { rateLimit: { max: settings.WRITE_RATE_LIMIT } },
      schema: { summary: 'Add one to today’s count of an event', body: eventSchema },
    },
    async ({ body }, reply) => {
      await count(body.name);
      return reply.code(204).send();
    },
  );
};
