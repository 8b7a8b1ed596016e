import { type EditorTask, editorTaskSchema } from '@prumo/domain/dtos/editorTask';
import { z } from 'zod';
import type { Context } from '../../services/context';
import type { Controller } from '../controller';

const TASK_FINDERS: ((context: Context) => Promise<EditorTask[]>)[] = [];

export const tasksController: Controller = async (app, { context }) => {
  const schema = { summary: 'What needs doing', response: { 200: z.array(editorTaskSchema) } };
  app.get('/tasks', { schema }, async () =>
    (await Promise.all(TASK_FINDERS.map((find) => find(context)))).flat(),
  );
};
