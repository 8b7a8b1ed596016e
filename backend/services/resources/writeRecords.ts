import { Refusal } from '@prumo/domain/dtos/errors';
import type { RecordState, ResourceInput, ResourceName } from '@prumo/domain/dtos/resources';
import { and, eq } from 'drizzle-orm';
import { isUniqueViolation } from '../../data/databaseErrors';
import type { Context } from '../context';
import { RESOURCES } from './catalogue';
import { readRecord } from './readRecords';

const rowOf = <Name extends ResourceName>(name: Name, input: ResourceInput<Name>): object => ({
  ...input,
  ...RESOURCES[name].complete?.(input),
});

const explainDuplicate = (name: ResourceName) => (error: unknown) => {
  throw isUniqueViolation(error) ? new Refusal('duplicate', RESOURCES[name].duplicate) : error;
};

export const createRecords = <Name extends ResourceName>(
  { db }: Context,
  name: Name,
  inputs: ResourceInput<Name>[],
  { published }: Pick<RecordState, 'published'>,
) =>
  db
    .insert(RESOURCES[name as ResourceName].table)
    .values(inputs.map((input) => ({ ...rowOf(name, input), published })))
    .returning()
    .catch(explainDuplicate(name));

/** Saves over the revision that the editor was looking at, and over no other. */
export async function updateRecord<Name extends ResourceName>(
  context: Context,
  name: Name,
  input: ResourceInput<Name>,
  { id, published, revision }: RecordState,
) {
  const { table } = RESOURCES[name];
  const [saved] = await context.db
    .update(table)
    .set({ ...rowOf(name, input), published, revision: revision + 1 })
    .where(and(eq(table.id, id), eq(table.revision, revision)))
    .returning()
    .catch(explainDuplicate(name));
  if (saved) return saved;
  await readRecord(context, name, id);
  throw new Refusal('edit_conflict');
}

export async function deleteRecord({ db }: Context, name: ResourceName, id: string) {
  const { table } = RESOURCES[name];
  await db.delete(table).where(eq(table.id, id));
}
