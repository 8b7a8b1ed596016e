import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/domain/dtos/errors';
import type { Checklist, ChecklistInput } from '@prumo/domain/models/checklist';
import { desc } from 'drizzle-orm';
import { checklists } from '../data/tables/checklists';
import type { Context } from './context';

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
