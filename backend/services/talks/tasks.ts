import type { EditorTask } from '@prumo/domain/dtos/editorTask';
import { monthLabel } from '@prumo/domain/rules/dates';
import { addWeeks, monthsLeftToEditor, weekAt } from '@prumo/domain/rules/pollCalendar';
import { weekLabel } from '@prumo/domain/rules/pollWording';
import { whatTalkLacks } from '@prumo/domain/rules/talkWording';
import { gte } from 'drizzle-orm';
import { polls } from '../../data/tables/talks';
import type { Context } from '../context';
import { listTalks } from './talks';

export async function findPollTasks({ db, clock }: Context): Promise<EditorTask[]> {
  const thisWeek = weekAt(clock());
  const planned = await db.select().from(polls).where(gte(polls.weekStart, thisWeek));
  return [
    { name: 'esta semana', week: thisWeek },
    { name: 'a próxima semana', week: addWeeks(thisWeek, 1) },
  ]
    .filter(({ week }) => !planned.some(({ weekStart }) => weekStart === week))
    .map(({ name, week }) => ({
      area: 'polls',
      message: `Não há enquete para ${name} (${weekLabel(week)}).`,
    }));
}

export async function findTalkTasks(context: Context): Promise<EditorTask[]> {
  const now = context.clock();
  const talks = await listTalks(context);
  return [
    ...monthsLeftToEditor(talks, now).map((month) => ({ month, lack: 'sem tema' })),
    ...talks.map((talk) => ({ month: talk.month, lack: whatTalkLacks(talk, now) })),
  ]
    .filter(({ lack }) => lack)
    .map(({ month, lack }) => ({
      area: 'talks',
      message: `A palestra de ${monthLabel(month)} está ${lack}.`,
    }));
}
