import { editorTaskSchema } from '@prumo/domain/dtos/editorTask';
import { z } from 'zod';
import { findCaTasks } from '../../services/ca/records';
import { findChecklistTasks } from '../../services/checklists';
import { findNrTasks } from '../../services/nrs/tasks';
import { findDailyTalkTasks } from '../../services/resources/dailyTalks';
import { findPollTasks, findTalkTasks } from '../../services/talks/tasks';
import type { Controller } from '../controller';

const TASK_FINDERS = [
  findPollTasks,
  findTalkTasks,
  findNrTasks,
  findChecklistTasks,
  findDailyTalkTasks,
  findCaTasks,
];

export const tasksController: Controller = async (app, { context }) => {
  const schema = { summary: 'What needs doing', response: { 200: z.array(editorTaskSchema) } };
  app.get('/tasks', { schema }, async () =>
    (await Promise.all(TASK_FINDERS.map((find) => find(context)))).flat(),
  );
};
