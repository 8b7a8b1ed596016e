import { expect, test } from 'vitest';
import { publishRecord, servedRecords } from '../support/records';
import { startTestServer } from '../support/testServer';

const IN_SAO_PAULO = `do $$ begin
  execute format('alter database %I set timezone = "America/Sao_Paulo"', current_database());
end $$`;

test('instants come back in UTC from a database set to São Paulo', async ({ onTestFinished }) => {
  const server = await startTestServer({ dump: IN_SAO_PAULO });
  onTestFinished(server.stop);
  // Before 1914 the zone's offset has seconds: -03:06:28.
  const instants = ['2027-01-07T01:30:00.000Z', '1907-01-07T12:00:00.000Z'];
  for (const publishedAt of instants) await publishRecord(server, 'news', { publishedAt });

  expect((await servedRecords(server, 'news')).map((news) => news.publishedAt)).toEqual(instants);
});
