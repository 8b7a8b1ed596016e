import { Refusal } from '@prumo/domain/dtos/errors';
import { PAGE_SIZE } from '@prumo/domain/dtos/page';
import type { RecordQuery, ResourceName } from '@prumo/domain/dtos/resources';
import { brasiliaDayOf } from '@prumo/domain/rules/dates';
import { oldestVisiblePosting } from '@prumo/domain/rules/vacancies';
import { and, between, eq, lte, type SQL } from 'drizzle-orm';
import { news, vacancies } from '../../data/tables/fieldwork';
import { holdsWords } from '../../data/textSearch';
import type { Context } from '../context';
import { RESOURCES, stableOrder } from './catalogue';

const inOrder = ({ db }: Context, name: ResourceName, filter?: SQL) =>
  db
    .select()
    .from(RESOURCES[name].table)
    .where(filter)
    .orderBy(...stableOrder(name));

async function readPage(context: Context, name: ResourceName, page: number, filter?: SQL) {
  const [items, total] = await Promise.all([
    inOrder(context, name, filter)
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE),
    context.db.$count(RESOURCES[name].table, filter),
  ]);
  return { items, total, page, pageSize: PAGE_SIZE };
}

export const isPublished = (name: ResourceName) => eq(RESOURCES[name].table.published, true);

export const listPublished = (context: Context, name: ResourceName) =>
  inOrder(context, name, isPublished(name));

export function readNewsPage(context: Context, page: number) {
  const isDue = lte(news.publishedAt, context.clock().toISOString());
  return readPage(context, 'news', page, and(isPublished('news'), isDue));
}

export function readVacancyPage(context: Context, page: number) {
  const today = brasiliaDayOf(context.clock());
  const isOpen = between(vacancies.postedAt, oldestVisiblePosting(today), today);
  return readPage(context, 'vacancies', page, and(isPublished('vacancies'), isOpen));
}

export function matching(name: ResourceName, { search, status }: Omit<RecordQuery, 'page'>) {
  const { table, searched } = RESOURCES[name];
  const hasStatus = status === 'all' ? undefined : eq(table.published, status === 'published');
  return and(hasStatus, holdsWords(searched, search));
}

/** A page of the admin's list, drafts included. */
export const searchRecords = (context: Context, name: ResourceName, query: RecordQuery) =>
  readPage(context, name, query.page, matching(name, query));

export async function readRecord({ db }: Context, name: ResourceName, id: string) {
  const { table } = RESOURCES[name];
  const [record] = await db.select().from(table).where(eq(table.id, id));
  if (!record) throw new Refusal('not_found', 'Este registro não existe ou foi excluído.');
  return record;
}
