import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { TEST_LOGIN } from '../../../dev/server/testLogin';
import { storeOnce } from '../../services/content/loadContent';
import { contentKindOf } from '../../services/content/resourceContent';
import { countsOf, vote } from '../support/polls';
import { SAMPLE_RECORDS } from '../support/records';
import { startTestServer } from '../support/testServer';

// Each folder here holds what a release stored and answered. Never edit one to make a test pass.
const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

describe('a database of release 1.0.0, once migrated', () => {
  let server, asEditor;

  beforeEach(async () => {
    server = await startTestServer({ dump: read('1.0.0/database.sql') });
    const { status, headers } = await server.post('/admin/api/login', TEST_LOGIN);
    expect(status, 'the stored password').toBe(200);
    const [cookie] = headers['set-cookie'].split(';');
    asEditor = { cookie, host: 'localhost', origin: 'http://localhost' };
  });
  afterEach(() => server.stop());

  const firstRow = async (...query) => (await server.context.db.$client.query(...query)).rows[0];

  test('gives every reply that the release gave, perhaps with more fields', async () => {
    for (const [path, body] of Object.entries(JSON.parse(read('1.0.0/replies.json')))) {
      expect.soft(await server.get(path, asEditor), path).toMatchObject({ status: 200, body });
    }
  });

  test('remembers who has voted and which starter content was loaded', async () => {
    const { body: poll } = await server.get('/polls/current');
    const voter = await firstRow('select installation_id from votes where poll_id = $1', [poll.id]);
    expect((await vote(server, poll, 1, voter.installation_id)).body.code).toBe('already_voted');
    expect(countsOf((await vote(server, poll, 1)).body)).toEqual([1, 1]);

    const starter = [{ key: 'exemplo', ...SAMPLE_RECORDS.terms }];
    expect(await storeOnce(server.context, contentKindOf('terms'), starter)).toBe(0);
  });

  test('publishes the upload and the future text that were waiting, as newer versions', async () => {
    const newest = Math.max(...(await server.get('/nrs')).body.map(({ version }) => version));
    const { id, draft } = await firstRow('select id, draft from nr_uploads');
    await server.post(`/admin/api/nr-uploads/${id}/publication`, draft.edit, asEditor);
    server.setTime('2027-06-01T03:00:00Z');

    expect((await server.get(`/nrs?since=${newest}`)).body).toMatchObject([
      { id: 'NR-98', bodyMarkup: expect.stringContaining('Exemplo de texto enviado.') },
      { id: 'NR-99', bodyMarkup: expect.stringMatching(/de proteção.*redação futura/s) },
    ]);
  });
});
