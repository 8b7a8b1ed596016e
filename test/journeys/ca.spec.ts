import { caRow, caRows, FORMS, importCas, PACKINGS } from '../../backend/test/support/caExports';
import { expect, test } from '../support/journey';

const ROWS = [
  caRow(1234, { validUntil: '10/01/2027', restriction: 'NÃO APROVADO PARA SOLDAGEM.' }),
  caRow(2, { validUntil: '05/01/2027', status: 'VENCIDO' }),
  caRow(3, { status: 'SUSPENSO' }),
  caRow(4, { status: 'CANCELADO' }),
  caRow(5, { validUntil: '', approvedFor: '' }),
];

async function lookUp(phone, number) {
  await phone.field('Número do CA').fill(number);
  await phone.button('Consultar').click();
}

async function upload(admin, buffer) {
  const file = { name: 'RelatorioCA.csv.gz', mimeType: 'application/gzip', buffer };
  await admin.pickFiles(admin.button('Escolher o arquivo'), file);
  await admin.button('Importar').click();
}

test('check 10: "12a4" gets an inline error and sends no request', async ({ phone, server }) => {
  await importCas(server, ROWS);
  await phone.openRow('Mais', 'Consulta de CA');
  await phone.review('ca-form');
  // What the launch asked for may still be under way, so only what concerns a CA is listed.
  const sent = [];
  phone.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (/\/ca\b|ca_looked_up/.test(`${pathname} ${request.postData()}`)) sent.push(pathname);
  });

  await lookUp(phone, '12a4');
  await expect(phone.text('Use apenas números.')).toBeVisible();
  await phone.review('ca-invalid');

  await lookUp(phone, ' 001234 ');
  await expect(phone.text('CA 1234')).toBeVisible();
  await expect.poll(() => sent.sort()).toEqual(['/api/ca/1234', '/api/events']);
});

test('a lookup tells each status, and "not found" only when the base says so', async ({
  phone,
  server,
}) => {
  await phone.openRow('Mais', 'Consulta de CA');
  await lookUp(phone, '1234');
  await expect(phone.text('Base de CAs indisponível')).toBeVisible();
  await phone.review('ca-unavailable');

  await importCas(server, ROWS);
  for (const [number, verdict] of [
    ['1234', 'VálidoValidade: 10/01/2027Dados de 06/01/2027'],
    ['2', 'Vencido'],
    ['3', 'Suspenso'],
    ['4', 'Cancelado'],
    ['5', 'VálidoValidade: não informada'],
  ]) {
    await lookUp(phone, number);
    await expect(phone.getByRole('status').filter({ hasText: `CA ${number}` })).toContainText(
      verdict,
    );
    await expect(phone.text('FÁBRICA DE EXEMPLO LTDA')).toBeVisible();
    await phone.review(`ca-result-${number}`);
  }
  await phone.field('Número do CA').fill('55');
  await expect(phone.text('Válido')).toBeHidden();

  await lookUp(phone, '99');
  await expect(phone.text('CA não encontrado')).toBeVisible();
  await phone.review('ca-missing');
  const official = phone.button(/Consulta oficial/);
  expect(await phone.linkOpenedBy(official)).toMatch(/^https:\/\/caepi\.trabalho\.gov\.br\//);

  for (const status of [404, 200]) {
    await phone.route('**/api/ca/*', (route) => route.fulfill({ status, body: '<h1>Wi-Fi</h1>' }));
    await lookUp(phone, String(status));
    await expect(phone.text('Conecte-se à internet e consulte de novo.')).toBeVisible();
  }
  await phone.review('ca-offline');
});

test('a saved result shows offline for 7 days, and expires on its date', async ({
  phone,
  server,
  travelTo,
}) => {
  async function lookUpAt(instant) {
    await travelTo(instant);
    await phone.reload();
    await phone.openRow('Mais', 'Consulta de CA');
    await lookUp(phone, '1234');
  }
  await importCas(server, ROWS);
  await lookUpAt('2027-01-07T12:00:00Z');
  await phone.expectStored('server-cache/ca-');
  await phone.goOffline();

  await lookUpAt('2027-01-11T02:00:00Z');
  await expect(phone.text('Válido')).toBeVisible();
  await lookUpAt('2027-01-14T11:00:00Z');
  await expect(phone.text('Sem conexão. Resultado salvo em 07/01/2027.')).toBeVisible();
  await expect(phone.text('Vencido')).toBeVisible();
  await phone.review('ca-saved');

  await lookUpAt('2027-01-14T13:00:00Z');
  await expect(phone.text('Conecte-se à internet e consulte de novo.')).toBeVisible();

  await phone.goOnline();
  await lookUpAt('2027-02-06T12:00:00Z');
  await expect(phone.text(/^Os dados têm mais de 30 dias/)).toBeVisible();
  await phone.review('ca-old-data');
});

test('an editor imports the export, reads the report and searches the base', async ({ admin }) => {
  await admin.text(/^Importe a base de CAs/).click();
  await expect(admin.text('Nenhum CA ainda')).toBeVisible();
  await admin.review('admin-ca-empty');
  await admin.button('Importar base').click();
  const rows = [
    ...caRows(24),
    caRow(3, { status: 'SUSPENSO' }),
    caRow(700, { equipment: 'CALÇADO DE EXEMPLO', validUntil: '25/11/2016', status: 'VENCIDO' }),
    caRow(701, { validUntil: '31/02/2027' }),
  ];
  const file = PACKINGS.gzipThenHtml(FORMS.portal(rows));

  await upload(admin, file.subarray(0, 300));
  await expect(admin.text(/incompleto ou danificado/)).toBeVisible({ timeout: 60_000 });
  await admin.review('admin-ca-refused');
  await admin.button('Remover o arquivo').click();
  await upload(admin, file);
  await expect(admin.getByRole('group', { name: 'CAs gravados' })).toContainText('25', {
    timeout: 60_000,
  });
  await expect(admin.text('Linha 28')).toBeVisible();
  await expect(admin.text(/^Os dados têm mais de 30 dias/)).toBeVisible();
  await admin.review('admin-ca-report');

  await admin.button('Concluir').click();
  await expect(admin.text('Dados de 26/11/2016, importados em 07/01/2027')).toBeVisible();
  await expect(admin.text('CA 1 · ÓCULOS DE EXEMPLO')).toBeVisible();
  await admin.review('admin-ca-records');
  await admin.getByRole('searchbox').fill('calcado');
  await admin.text('CA 700 · CALÇADO DE EXEMPLO').click();
  await expect(admin.getByRole('dialog')).toContainText('VencidoValidade: 25/11/2016');
  await admin.review('admin-ca-record');
});

test('the admin’s home page counts what phones did, day by day', async ({
  phone,
  openAdmin,
  travelTo,
}) => {
  await phone.openRow('Mais', 'Consulta de CA');
  const counted = phone.waitForResponse((reply) => /ca_looked_up/.test(reply.request().postData()));
  await lookUp(phone, '1');
  await counted;

  await travelTo('2027-01-14T12:00:00Z');
  const admin = await openAdmin();
  const cells = admin.getByRole('row', { name: 'CA consultado' }).getByRole('cell');
  await expect(cells).toHaveText([...'00000001']);
  await admin.button('Dias anteriores').click();
  await expect(cells).toHaveText([...'10000001']);
  await cells.last().scrollIntoViewIfNeeded();
  await admin.review('admin-usage');
});
