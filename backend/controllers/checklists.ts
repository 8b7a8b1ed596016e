import { checklistSchema } from '@prumo/domain/models/checklist';
import { z } from 'zod';
import { checklists } from '../data/tables/checklists';
import { tableStamp } from '../data/tableStamp';
import { listChecklists } from '../services/checklists';
import type { Controller } from './controller';

export const checklistsController: Controller = async (app, { context, cache }) => {
  const list = z.array(checklistSchema);
  const schema = { summary: 'The newest version of each checklist', response: { 200: list } };
  const load = async () => list.parse(await listChecklists(context));
  app.get('/checklists', { schema }, (_request, reply) =>
    cache.send(reply, 'checklists', load, () => tableStamp(context.db, checklists)),
  );
};
