import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { nrs, nrTexts } from '../../data/tables/nrs';
import { test as onEmptyDatabase } from '../support/apiTest';
import { makeNrPdf } from '../support/nrPdf';
import { test } from '../support/nrTest';
import { manage } from '../support/processes';

async function importNrs(server, ...args) {
  const { code, output } = await manage(server.databaseUrl, ['import-nrs', ...args]);
  server.clearCache();
  return { code, lines: output.trim().split('\n') };
}

onEmptyDatabase(
  'import-nrs reports on each file, and goes on after a bad one',
  async ({ server }) => {
    const folder = await mkdtemp(join(tmpdir(), 'prumo-nrs-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await mkdir(join(folder, 'new'));
    const titleNote = '(Vigência a partir de 01 de junho de 2099)';
    for (const [name, bytes] of Object.entries({
      'a.PDF': await makeNrPdf({ body: ['35.1.1 Um.'] }),
      'b.pdf': await makeNrPdf({ number: 10, titleNote }),
      'notes.txt': 'Not a PDF.',
      'new/c.pdf': await makeNrPdf({ body: ['35.1.1 Um.', '35.1.2 Dois.'] }),
    })) {
      await writeFile(join(folder, name), bytes);
    }
    const notice =
      'NR-10: no text in force has been imported, so phones show its summary until 2099-06-01.';

    expect(await importNrs(server, folder)).toEqual({
      code: 0,
      lines: [
        expect.stringContaining('[1/2] a.PDF: NR-35 published (first official text, no alert).'),
        expect.stringContaining('[2/2] b.pdf: NR-10 waits until 2099-06-01.'),
        notice,
      ],
    });
    const files = ['a.PDF', 'notes.txt', 'new'].map((name) => join(folder, name));
    const { code, lines } = await importNrs(server, ...files);
    expect(code).toBe(1);
    expect(lines.toSorted()).toEqual([
      '1 of 3 could not be imported.',
      notice,
      '[1/3] a.PDF: NR-35 unchanged.',
      '[2/3] notes.txt: FAILED. O arquivo não é um PDF.',
      expect.stringContaining('[3/3] c.pdf: NR-35 changed. Alert: "Incluído 35.1.2".'),
    ]);
    expect((await server.get('/nrs/NR-35')).body).toMatchObject({
      title: 'Trabalho em Altura',
      changes: [{ summary: 'Incluído 35.1.2' }],
    });
    const missing = join(folder, 'missing');
    expect(await importNrs(server, missing)).toEqual({
      code: 1,
      lines: [`Cannot find ${missing}.`],
    });
  },
);

test('import-nrs --download takes each recorded address, but no outdated text', async ({
  server,
  editor,
}) => {
  const files = { '/6.pdf': await makeNrPdf({ number: 6 }), '/35.pdf': await makeNrPdf() };
  const site = createServer(({ url }, reply) =>
    reply.writeHead(files[url] ? 200 : 404).end(files[url]),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void site.close());
  const address = `http://127.0.0.1:${site.address().port}`;

  // The Ministry's addresses go first, so that the command can only call this site.
  const { db } = server.context;
  await db.update(nrs).set({ cataloguePdf: null });
  await db.update(nrTexts).set({ pdfUrl: null });
  for (const number of [6, 7]) {
    const cataloguePdf = { url: `${address}/${number}.pdf`, publishedOn: '2025-01-17' };
    await db.update(nrs).set({ cataloguePdf }).where(eq(nrs.number, number));
  }
  await editor.edit('NR-35', { pdfUrl: `${address}/35.pdf` });

  const { code, lines } = await importNrs(server, '--download');
  expect(code).toBe(1);
  expect(lines.toSorted()).toEqual([
    '2 of 3 could not be imported.',
    '[1/3] 6.pdf: NR-6 published (first official text, no alert).',
    `[2/3] 7.pdf: FAILED. ${address}/7.pdf answered 404.`,
    expect.stringMatching(/^\[3\/3\] 35.pdf: FAILED. Este endereço traz um texto antigo/),
  ]);
  const published = { official: true, pdfUrl: `${address}/6.pdf` };
  expect((await server.get('/nrs/NR-6')).body).toMatchObject(published);
  expect((await server.get('/nrs/NR-35')).body.official).toBe(false);
});
