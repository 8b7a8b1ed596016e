import { randomUUID } from 'node:crypto';
import type { EditorTask } from '@prumo/domain/dtos/editorTask';
import { Refusal } from '@prumo/domain/dtos/errors';
import type {
  Checklist,
  ChecklistEdit,
  ChecklistInput,
  ChecklistSummary,
} from '@prumo/domain/models/checklist';
import { brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import { desc, eq } from 'drizzle-orm';
import { checklists } from '../data/tables/checklists';
import { nrs } from '../data/tables/nrs';
import type { Context } from './context';
import { withNrsLocked } from './nrs/texts';
import { withLock } from './withLock';

const naturalOrder = new Intl.Collator('pt-BR', { numeric: true });

/** The newest version of each checklist, in NR order. */
export async function listChecklists({ db }: Context) {
  const newest = await db
    .selectDistinctOn([checklists.id])
    .from(checklists)
    .orderBy(checklists.id, desc(checklists.version));
  return newest.sort((a, b) =>
    naturalOrder.compare(`${a.nrId} ${a.title}`, `${b.nrId} ${b.title}`),
  );
}

/** Publishes the version after `basedOn`, or a new checklist. The primary key decides a race. */
export async function publishChecklist(
  { db, clock }: Context,
  input: ChecklistInput,
  basedOn: Pick<Checklist, 'id' | 'version'> = { id: randomUUID(), version: 0 },
): Promise<Checklist> {
  const { id } = basedOn;
  const items = input.items.map((item, index) => ({
    ...item,
    id: randomUUID(),
    checklistId: id,
    order: index + 1,
  }));
  const [published] = await db
    .insert(checklists)
    .values({
      ...input,
      id,
      items,
      version: basedOn.version + 1,
      publishedAt: clock().toISOString(),
    })
    .onConflictDoNothing()
    .returning();
  if (!published) throw new Refusal('edit_conflict');
  return published;
}

export async function getChecklist({ db }: Context, id: string): Promise<Checklist> {
  const [newest] = await db
    .select()
    .from(checklists)
    .where(eq(checklists.id, id))
    .orderBy(desc(checklists.version))
    .limit(1);
  if (!newest) throw new Refusal('not_found', 'Checklist não encontrado.');
  return newest;
}

async function requireNewest(context: Context, id: string, version: number) {
  const newest = await getChecklist(context, id);
  if (version !== newest.version) throw new Refusal('edit_conflict');
  return newest;
}

/** Keeps a checklist from being edited or deleted between a check of its version and a write. */
export const withChecklistsLocked = <Result>(
  context: Context,
  work: (locked: Context) => Promise<Result>,
) => withLock(context, 'checklists', work);

export const editChecklist = (context: Context, id: string, edit: ChecklistEdit) =>
  withChecklistsLocked(context, async (locked) =>
    publishChecklist(locked, edit, await requireNewest(locked, id, edit.version)),
  );

/** Audits keep a copy of their items, so none depends on these rows. */
export const deleteChecklist = (context: Context, id: string, version: number) =>
  withChecklistsLocked(context, async (locked) => {
    await requireNewest(locked, id, version);
    await locked.db.delete(checklists).where(eq(checklists.id, id));
  });

export async function summarizeChecklists(context: Context): Promise<ChecklistSummary[]> {
  const changes = await withNrsLocked(context, ({ db }) =>
    db.select({ id: nrs.id, at: nrs.changedAt }).from(nrs),
  );
  return (await listChecklists(context)).map(({ items, publishedAt, ...checklist }) => {
    const changedAt = changes.find(({ id }) => id === checklist.nrId)?.at;
    return {
      ...checklist,
      itemCount: items.length,
      publishedOn: brasiliaDayOf(new Date(publishedAt)),
      nrChangedOn: changedAt && changedAt > publishedAt ? brasiliaDayOf(new Date(changedAt)) : null,
    };
  });
}

export async function findChecklistTasks(context: Context): Promise<EditorTask[]> {
  return (await summarizeChecklists(context)).flatMap(({ nrId, title, nrChangedOn }) => {
    if (!nrChangedOn) return [];
    const message = `Revise o checklist “${title}”: a ${nrId} mudou em ${formatDay(nrChangedOn)}.`;
    return { area: 'checklists', message };
  });
}
