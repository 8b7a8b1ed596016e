import { checklistSchema } from '@prumo/domain/models/checklist';
import { z } from 'zod';
import { listChecklists } from '../services/checklists';
import type { Controller } from './controller';

export const checklistsController: Controller = async (app, { context, cache }) => {
  const list = z.array(checklistSchema);
  const schema = { summary: 'The newest version of each checklist', response: { 200: list } };
  app.get('/checklists', { schema }, (_request, reply) =>
    cache.send(reply, 'checklists', async () => list.parse(await listChecklists(context))),
  );
};
