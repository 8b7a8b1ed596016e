import {
  type CsvOutcome,
  type CsvPreview,
  DEFAULT_TOPIC_SCHEMAS,
  type StudyCsvOptions,
  type StudyCsvResource,
} from '@prumo/domain/dtos/csvImport';
import { Refusal } from '@prumo/domain/dtos/errors';
import { gt } from 'drizzle-orm';
import { questions, terms, tips } from '../../data/tables/study';
import {
  fingerprintOf,
  type Fingerprints,
  planImport,
  refuseProblems,
} from '../../importers/csv/planImport';
import type { Sheet } from '../../importers/csv/sheet';
import { questionSheet } from '../../importers/csv/sheets/questionSheet';
import { termSheet } from '../../importers/csv/sheets/termSheet';
import { tipSheet } from '../../importers/csv/sheets/tipSheet';
import type { Context } from '../context';
import { createRecords } from '../resources/writeRecords';
import { withLock } from '../withLock';
import { firstSpelling } from './firstSpelling';

// Far below PostgreSQL's 65,535 parameters, and short enough for other requests to go between.
const ROWS_A_QUERY = 200;

type StudyTable = typeof questions | typeof tips | typeof terms;
type StudyRecord = StudyTable['$inferInsert'];

interface StudyKind {
  table: StudyTable;
  sheet: Sheet<StudyRecord>;
}

const KINDS: Record<StudyCsvResource, StudyKind> = {
  questions: { table: questions, sheet: questionSheet },
  tips: { table: tips, sheet: tipSheet },
  terms: { table: terms, sheet: termSheet },
};

const lacksTopic = (record: StudyRecord) => 'topic' in record && record.topic === '';

async function* storedRecords({ db }: Context, table: StudyTable) {
  let lastId: string | undefined;
  do {
    const records: StudyRecord[] = await db
      .select()
      .from(table)
      .where(lastId ? gt(table.id, lastId) : undefined)
      .orderBy(table.id)
      .limit(ROWS_A_QUERY);
    yield* records;
    lastId = records[ROWS_A_QUERY - 1]?.id;
  } while (lastId);
}

async function plan(context: Context, { table, sheet }: StudyKind, file: Buffer) {
  const [topicAs, boardAs] = [firstSpelling(), firstSpelling()];
  const respell = (record: StudyRecord): StudyRecord => ({
    ...record,
    ...('topic' in record && { topic: topicAs(record.topic) }),
    ...('board' in record && { board: boardAs(record.board) }),
  });
  const stored: Fingerprints = new Map();
  // Stored records are spelled first, so theirs are the spellings that stay.
  for await (const record of storedRecords(context, table)) {
    stored.set(...fingerprintOf(sheet, respell(record)));
  }
  return { ...(await planImport(sheet, file, stored)), respell };
}

function withTopic(resource: StudyCsvResource, records: StudyRecord[], defaultTopic: string) {
  const topicSchema = DEFAULT_TOPIC_SCHEMAS[resource];
  if (!topicSchema || !records.some(lacksTopic)) return records;
  const { data: topic, error } = topicSchema.safeParse(defaultTopic);
  if (error) {
    const cause = `Há linhas sem tema. Tema padrão: ${error.issues[0]?.message}`;
    throw new Refusal('invalid_request', cause);
  }
  return records.map((record) => (lacksTopic(record) ? { ...record, topic } : record));
}

export async function previewStudyCsv(
  context: Context,
  resource: StudyCsvResource,
  file: Buffer,
): Promise<CsvPreview> {
  const { preview, newItems } = await plan(context, KINDS[resource], file);
  return { ...preview, withoutTopic: newItems.filter(lacksTopic).length };
}

/** Adds the file's new records, all or none. A record that is already there is never changed. */
export function importStudyCsv(
  context: Context,
  resource: StudyCsvResource,
  file: Buffer,
  { defaultTopic, publish }: StudyCsvOptions,
): Promise<CsvOutcome> {
  return withLock(context, `csv ${resource}`, async (locked) => {
    const { preview, newItems, respell } = await plan(locked, KINDS[resource], file);
    refuseProblems(preview);
    const records = withTopic(resource, newItems, defaultTopic);
    for (let start = 0; start < records.length; start += ROWS_A_QUERY) {
      const batch = records.slice(start, start + ROWS_A_QUERY).map(respell);
      await createRecords(locked, resource, batch, { published: publish });
    }
    return { added: records.length };
  });
}
