import { expect, vi } from 'vitest';
import { createReplyCache } from '../../controllers/replyCache';
import { terms } from '../../data/tables/study';
import { tableStamp } from '../../data/tableStamp';
import { test } from '../support/apiTest';

const SOON = { timeout: 10_000 };

test('a table’s stamp changes with each write, and only then', async ({ server }) => {
  const { db } = server.context;
  const stamps = [];
  for (const statement of [
    "insert into terms (term, definition) values ('a', 'a'), ('b', 'b')",
    "update terms set definition = 'c' where term = 'a'",
    "delete from terms where term = 'b'",
    'vacuum freeze terms',
  ]) {
    await db.execute(statement);
    stamps.push(JSON.stringify(await tableStamp(db, terms)));
  }
  expect(stamps.map((stamp) => stamps.indexOf(stamp))).toEqual([0, 1, 2, 2]);
});

test('an expired reply is loaded again only when its stamp has changed', async () => {
  const cache = createReplyCache();
  let stored = 'first';
  const [load, stamp] = [vi.fn(async () => stored), vi.fn(async () => stored)];
  const read = async () => JSON.parse((await cache.prepare('key', load, stamp)).plain);

  await read();
  stamp.mockClear();
  await expect.poll(() => read().then(() => stamp), SOON).toHaveBeenCalled();
  expect(load).toHaveBeenCalledOnce();

  stored = 'second';
  await expect.poll(read, SOON).toBe('second');
});

test('a record that came during a load, and then went, does not stay in the reply', async () => {
  const cache = createReplyCache();
  let stored = [];
  const load = vi.fn(async () => stored).mockImplementationOnce(async () => (stored = ['new']));
  const read = async () => JSON.parse((await cache.prepare('key', load, async () => stored)).plain);

  expect(await read()).toEqual(['new']);
  stored = [];
  await expect.poll(read, SOON).toEqual([]);
});
