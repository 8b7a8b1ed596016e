import { Refusal } from '@prumo/domain/dtos/errors';
import type { EditorTalk, NewTalk, TalkEdit } from '@prumo/domain/dtos/talkBooking';
import { talkMonthOf } from '@prumo/domain/rules/pollCalendar';
import { talkStateAt } from '@prumo/domain/rules/talkState';
import { and, desc, eq } from 'drizzle-orm';
import { talks } from '../../data/tables/talks';
import type { Context } from '../context';
import { settleUpToNow } from './settlement';

const withState = (talk: typeof talks.$inferSelect, now: Date): EditorTalk => ({
  ...talk,
  ...talkStateAt(talk, now),
});

/** Every talk, the latest first, or only that month's. */
export async function listTalks(context: Context, month?: string): Promise<EditorTalk[]> {
  await settleUpToNow(context);
  const rows = await context.db
    .select()
    .from(talks)
    .where(month ? eq(talks.month, month) : undefined)
    .orderBy(desc(talks.month));
  return rows.map((talk) => withState(talk, context.clock()));
}

/** The editor's choice, for a month whose race ended with no winner. */
export async function chooseTalk(context: Context, talk: NewTalk): Promise<EditorTalk> {
  const week = await settleUpToNow(context);
  if (talk.month >= talkMonthOf(week)) {
    throw new Refusal('not_allowed', 'O tema desse mês ainda depende das enquetes.');
  }
  const [chosen] = await context.db
    .insert(talks)
    .values({ ...talk, decidedBy: 'editor', contenders: [] })
    .onConflictDoNothing()
    .returning();
  if (!chosen) {
    throw new Refusal('duplicate', 'Esse mês já tem uma palestra. Recarregue para vê-la.');
  }
  return withState(chosen, context.clock());
}

export async function editTalk(
  { db, clock }: Context,
  id: string,
  { revision, month, ...booking }: TalkEdit,
): Promise<EditorTalk> {
  const [stored] = await db.select().from(talks).where(eq(talks.id, id));
  if (!stored) throw new Refusal('not_found');
  if (month !== stored.month) throw new Refusal('not_allowed', 'O mês da palestra não muda.');
  if (stored.decidedBy !== 'editor' && booking.theme !== stored.theme) {
    throw new Refusal('not_allowed', 'Um tema escolhido por votação não pode ser trocado.');
  }
  const [saved] = await db
    .update(talks)
    .set({ ...booking, revision: revision + 1 })
    .where(and(eq(talks.id, id), eq(talks.revision, revision)))
    .returning();
  if (!saved) throw new Refusal('edit_conflict');
  return withState(saved, clock());
}
