import { dailyUsageSchema } from '@prumo/domain/dtos/events';
import { z } from 'zod';
import { listDailyUsage } from '../../services/statistics';
import type { Controller } from '../controller';

export const adminEventsController: Controller = async (app, { context }) => {
  const schema = {
    summary: 'Event counts for each of the last 28 days',
    response: { 200: z.array(dailyUsageSchema) },
  };
  app.get('/events', { schema }, () => listDailyUsage(context));
};
