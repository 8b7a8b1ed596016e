import { Refusal } from '@prumo/domain/dtos/errors';
import type {
  DraftBatch,
  RecordState,
  ResourceInput,
  ResourceName,
} from '@prumo/domain/dtos/resources';
import { and, eq, sql } from 'drizzle-orm';
import { isUniqueViolation } from '../../data/databaseErrors';
import type { Context } from '../context';
import { RESOURCES } from './catalogue';
import { matching, readRecord } from './readRecords';

const rowOf = <Name extends ResourceName>(name: Name, input: ResourceInput<Name>): object => ({
  ...input,
  ...RESOURCES[name].complete?.(input),
});

const explainDuplicate = (name: ResourceName) => (error: unknown) => {
  throw isUniqueViolation(error) ? new Refusal('duplicate', RESOURCES[name].duplicate) : error;
};

const insertion = <Name extends ResourceName>(
  { db }: Context,
  name: Name,
  inputs: ResourceInput<Name>[],
  published: boolean,
) => {
  const { table } = RESOURCES[name];
  return db.insert(table).values(inputs.map((input) => ({ ...rowOf(name, input), published })));
};

export const createRecords = <Name extends ResourceName>(
  context: Context,
  name: Name,
  inputs: ResourceInput<Name>[],
  { published }: Pick<RecordState, 'published'>,
) => insertion(context, name, inputs, published).returning().catch(explainDuplicate(name));

/** Where an editor already has a record on the same date, the editor's stays. */
export const addPublishedRecords = <Name extends ResourceName>(
  context: Context,
  name: Name,
  inputs: ResourceInput<Name>[],
) => insertion(context, name, inputs, true).onConflictDoNothing();

function isRevision(name: ResourceName, id: string, revision: number) {
  const { table } = RESOURCES[name];
  return and(eq(table.id, id), eq(table.revision, revision));
}

async function refuseAsGoneOrChanged(
  context: Context,
  name: ResourceName,
  id: string,
): Promise<never> {
  await readRecord(context, name, id);
  throw new Refusal('edit_conflict');
}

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
    .where(isRevision(name, id, revision))
    .returning()
    .catch(explainDuplicate(name));
  return saved ?? refuseAsGoneOrChanged(context, name, id);
}

/** Publishes all of them, or none if they are no longer as many as the editor saw. */
export function publishDrafts({ db }: Context, name: ResourceName, { search, count }: DraftBatch) {
  const { table } = RESOURCES[name];
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(table)
      .set({ published: true, revision: sql`${table.revision} + 1` })
      .where(matching(name, { search, status: 'draft' }));
    if (rowCount !== count) {
      throw new Refusal('edit_conflict', 'Os rascunhos mudaram. Confira a lista e tente de novo.');
    }
  });
}

export async function deleteRecord(
  context: Context,
  name: ResourceName,
  id: string,
  revision: number,
) {
  const { table } = RESOURCES[name];
  const { rowCount } = await context.db.delete(table).where(isRevision(name, id, revision));
  if (rowCount === 0) await refuseAsGoneOrChanged(context, name, id);
}
