import { randomUUID } from 'node:crypto';
import { RESOURCE_NAMES } from '@prumo/domain/dtos/resources';
import { foldText } from '@prumo/domain/rules/text';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { publishRecord, SAMPLE_RECORDS, servedRecords } from '../support/records';

async function findTerms(editor, query) {
  const { body } = await editor.get(`/terms?${new URLSearchParams(query)}`);
  return body.items.map(({ term }) => term);
}

test('every resource is drafted, published, withdrawn and deleted', async ({ server }) => {
  const editor = await server.editor();
  for (const name of RESOURCE_NAMES) {
    const sample = SAMPLE_RECORDS[name];
    const { body: draft } = await editor.post(`/${name}`, sample);
    const path = `/${name}/${draft.id}`;
    expect(draft, name).toMatchObject({ ...sample, published: false, revision: 1 });
    expect((await editor.get(`/${name}?search=EXEMPLO`)).body.items, name).toEqual([draft]);
    expect(await servedRecords(server, name), name).toEqual([]);

    const { body: live } = await editor.put(path, { ...draft, published: true });
    const { published, revision, ...content } = live;
    expect(await servedRecords(server, name), name).toEqual([
      name === 'holidays' ? sample : content,
    ]);

    await editor.put(path, { ...live, published: false });
    expect(await servedRecords(server, name), name).toEqual([]);

    expect((await editor.delete(`${path}?revision=2`)).status, name).toBe(409);
    expect((await editor.delete(`${path}?revision=3`)).status, name).toBe(204);
    expect((await editor.get(path)).status, name).toBe(404);
    expect((await editor.put(path, live)).status, name).toBe(404);
  }
});

test('of two saves of one revision, one is stored and the other refused', async ({ server }) => {
  const editor = await server.editor();
  const term = await publishRecord(server, 'terms');
  const replies = await Promise.all(
    ['Uma', 'Outra'].map((definition) => editor.put(`/terms/${term.id}`, { ...term, definition })),
  );
  const [stored, refused] = replies.sort((a, b) => a.status - b.status);
  expect(refused).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  expect((await editor.get(`/terms/${term.id}`)).body).toEqual(stored.body);
});

test('a body cannot choose a record’s id or revision', async ({ server }) => {
  const editor = await server.editor();
  const id = randomUUID();
  const term = await publishRecord(server, 'terms', { id, revision: 9 });
  expect(term.id).not.toBe(id);
  const { body } = await editor.put(`/terms/${term.id}`, { ...term, id });
  expect(body).toMatchObject({ id: term.id, revision: 2 });
});

test('a taken date is refused by name, on adding and on changing', async ({ server }) => {
  const editor = await server.editor();
  for (const [name, noun] of [
    ['daily-talks', 'DDS'],
    ['holidays', 'feriado'],
  ]) {
    const { date } = await publishRecord(server, name, { published: false });
    const other = await publishRecord(server, name, { date: '2040-01-01' });
    for (const reply of [
      await editor.post(`/${name}`, SAMPLE_RECORDS[name]),
      await editor.put(`/${name}/${other.id}`, { ...other, date }),
    ]) {
      expect(reply).toMatchObject({ status: 409, body: { code: 'duplicate' } });
      expect(reply.body.message).toContain(`Já existe um ${noun} nesta data`);
    }
  }
});

test('a bad field is refused by name, and nothing is stored', async ({ server }) => {
  const editor = await server.editor();
  const lesson = { ...SAMPLE_RECORDS.courses.lessons[0], id: randomUUID() };
  for (const [name, field, value] of [
    ['questions', 'correctIndex', 4],
    ['questions', 'correctIndex', -1],
    ['questions', 'options', ['A', 'B', 'C']],
    ['questions', 'options', ['A', 'B', 'C', ' ']],
    ['courses', 'lessons', []],
    ['courses', 'lessons', [lesson, lesson]],
    ['courses', 'lessons', [{ ...lesson, videoUrl: 'ftp://example.org/aula' }]],
    ['news', 'url', 'javascript:alert(1)'],
    ['news', 'publishedAt', '2027-01-07T09:00'],
    ['vacancies', 'applyUrl', 'mailto:vagas@example.org'],
    ['vacancies', 'state', 'XX'],
    ['books', 'pdfUrl', 'example.org/livro.pdf'],
    ['books', 'pdfUrl', 'http://arquivosbiblioteca.fundacentro.gov.br.example.org/livro.pdf'],
    ['books', 'coverUrl', 'http://example.org/capa.png'],
    ['holidays', 'date', '2027-02-29'],
    ['daily-talks', 'minutes', 2.5],
    ['indicators', 'value', '1.234'],
    ['terms', 'term', 'a\0b'],
    ['tips', 'title', 'a'.repeat(121)],
  ]) {
    const reply = await editor.post(`/${name}`, { ...SAMPLE_RECORDS[name], [field]: value });
    expect(reply.status, `${name} ${field}`).toBe(400);
    expect(reply.body.message).toContain(field);
    expect((await editor.get(`/${name}`)).body.total).toBe(0);
  }
  for (const path of ['/terms/1', '/terms?page=0', '/terms?status=x', '/terms?search=%00']) {
    expect((await editor.get(path)).status, path).toBe(400);
  }
});

test('no value in any field makes the server fail', async ({ server }) => {
  const editor = await server.editor();
  const fields = RESOURCE_NAMES.flatMap((name) =>
    [...Object.keys(SAMPLE_RECORDS[name]), 'published'].map((field) => [name, field]),
  );
  const anyValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), anyValue, async ([name, field], value) => {
      const reply = await editor.post(`/${name}`, { ...SAMPLE_RECORDS[name], [field]: value });
      expect([201, 400, 409]).toContain(reply.status);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('the largest valid course is saved, and its lessons keep their ids', async ({ server }) => {
  const editor = await server.editor();
  const lesson = { title: '—'.repeat(120), body: '—'.repeat(20_000), videoUrl: null };
  const course = await publishRecord(server, 'courses', { lessons: Array(100).fill(lesson) });
  const idsOf = (lessons) => lessons.map(({ id }) => id);
  const save = (lessons) => editor.put(`/courses/${course.id}`, { ...course, lessons });
  expect(new Set(idsOf(course.lessons)).size).toBe(100);

  expect((await save([...course.lessons, lesson])).body.message).toContain('no máximo 100 aulas');
  expect((await save(Array(150).fill(lesson))).body.code).toBe('too_large');
  const reversed = course.lessons.toReversed();
  expect(idsOf((await save(reversed)).body.lessons)).toEqual(idsOf(reversed));
});

test('search and order ignore accents and case, and % and _ are plain text', async ({ server }) => {
  const editor = await server.editor();
  const terms = ['Zona a_b', 'espaço confinado', 'Proteção 100%', 'Ácido c\\d', 'Abrigo'];
  for (const term of terms) await publishRecord(server, 'terms', { term, definition: '.' });
  const find = (search) => findTerms(editor, { search });

  expect(await find('')).toEqual([terms[4], terms[3], terms[1], terms[2], terms[0]]);
  expect(await find('protecao')).toEqual(['Proteção 100%']);
  expect(await find(' CONFINADO  ESPAÇO ')).toEqual(['espaço confinado']);
  expect(await find('%')).toEqual(['Proteção 100%']);
  expect(await find('_')).toEqual(['Zona a_b']);
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...'aÁcçoÕ%_\\\'"{},'), maxLength: 3 }),
      async (search) => {
        const holders = terms.filter((term) => foldText(term).includes(foldText(search)));
        expect((await find(search)).sort()).toEqual(holders.sort());
      },
    ),
    { seed: 19, numRuns: 150 },
  );
});

test('the drafts that a search finds are published together, or not at all', async ({ server }) => {
  const editor = await server.editor();
  const draft = (term) => publishRecord(server, 'terms', { term, published: false });
  const opened = await draft('Luva nitrílica');
  await draft('Luva de raspa');
  await draft('Capacete');

  expect((await editor.post('/terms/publish', { search: 'luva', count: 1 })).status).toBe(409);
  expect(await servedRecords(server, 'terms')).toEqual([]);

  expect((await editor.post('/terms/publish', { search: 'luva', count: 2 })).status).toBe(204);
  expect(await servedRecords(server, 'terms')).toHaveLength(2);
  expect(await findTerms(editor, { status: 'draft' })).toEqual(['Capacete']);
  expect(await findTerms(editor, { status: 'published' })).toEqual(['Luva de raspa', opened.term]);
  expect((await editor.put(`/terms/${opened.id}`, opened)).status).toBe(409);
});
