import { randomUUID } from 'node:crypto';
import { TEST_LOGIN } from '../../../dev/server/testLogin';
import { addPoll } from '../support/polls';
import { publishRecord, SAMPLE_RECORDS } from '../support/records';

/** Path parameters and a body that the server would take, for each route that has either. */
export async function validRequests(server) {
  const editor = await server.editor();
  const poll = await addPoll(server, '2027-01-04');
  const talk = (await editor.post('/talks', { month: '2027-01', theme: 'Tema' })).body;
  const checklist = (await server.get('/checklists')).body.find(({ items }) => items.length === 10);
  const nrEdit = (await editor.get('/nrs/NR-6')).body.current.edit;
  const installationId = randomUUID();

  const record = (path, stored, fresh = stored) => ({
    [`/admin/api/${path}`]: { body: fresh },
    [`/admin/api/${path}/{id}`]: { params: stored, body: stored },
  });
  const requests = {
    '/polls/{id}': { params: poll },
    '/polls/{id}/votes': { params: poll, body: { installationId, optionId: poll.options[0].id } },
    '/nrs/{id}': { params: { id: 'NR-6' } },
    '/ca/{number}': { params: { number: '123' } },
    '/events': { body: { installationId, name: 'app_opened' } },
    '/admin/api/login': { body: TEST_LOGIN },
    '/admin/api/password': {
      body: { currentPassword: 'senha errada', newPassword: 'uma nova senha' },
    },
    ...record('polls', poll, { weekStart: '2027-01-11', themes: ['A', 'B'] }),
    ...record('talks', talk),
    ...record('checklists', checklist),
    '/admin/api/nrs/{id}': { params: { id: 'NR-6' } },
    '/admin/api/nrs/{id}/waiting': { params: { id: 'NR-6' } },
    '/admin/api/nrs/{id}/{stage}': { params: { id: 'NR-6', stage: 'current' }, body: nrEdit },
    '/admin/api/nr-uploads/{id}/publication': { params: { id: randomUUID() }, body: nrEdit },
    '/admin/api/csv/{resource}': { params: { resource: 'terms' } },
    '/admin/api/csv/{resource}/preview': { params: { resource: 'terms' } },
  };
  for (const resource of Object.keys(SAMPLE_RECORDS)) {
    const stored = await publishRecord(server, resource, { date: '2040-01-02' });
    Object.assign(requests, record(resource, stored, { ...stored, date: '2040-01-03' }));
    requests[`/admin/api/${resource}/publish`] = { body: { search: '', count: 1 } };
  }
  return requests;
}
