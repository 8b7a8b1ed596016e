import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { buildReport } from '@prumo/domain/rules/report';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { auditPaths } from '../../services/audits/auditFiles';
import { readSavedCa } from '../../services/fieldwork/caLookup';
import { deviceFiles } from '../../services/device/deviceFiles';
import { CHECKLISTS } from '../../services/offlineSources';
import { readCachedCopy } from '../../services/serverCache';
import { auditQueries } from '../../store/audits/auditQueries';
import { openNrText } from '../../store/nrs/nrDownloads';
import { hasCurrentText } from '../../store/nrs/nrsSlice';
import { track } from '../../store/statistics';
import { disk } from '../support/disk';
import { launch, NO_NETWORK } from '../support/launch';

// Phones hold what this release wrote. A change of format converts it, and leaves these files alone.
const RELEASE = join(__dirname, '1.0.0');
const FINISHED = '0332d828-3e24-464b-bad6-fe08ec84e9d5';
const DRAFT = '0515eb42-152c-4382-96a4-9219a772c89b';

const post = jest.fn(NO_NETWORK.post);
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });
  for (const path of readdirSync(join(RELEASE, 'documents'), { recursive: true })) {
    const file = join(RELEASE, 'documents', path);
    if (statSync(file).isFile()) disk.put(path, readFileSync(file));
  }
  await AsyncStorage.multiSet(JSON.parse(readFileSync(join(RELEASE, 'async-storage.json'))));
  store = await launch({ server: { ...NO_NETWORK, post } });
});

test('its audits open, each with its checklist, remarks and photo', async () => {
  const { audits, storage } = store.getState();
  const reportOf = async (id) =>
    buildReport(
      audits[id],
      await store.dispatch(auditQueries.endpoints.auditItems.initiate(id)).unwrap(),
    );
  expect(storage).toMatchObject({ recovered: [], unreadable: [] });

  expect(await reportOf(DRAFT)).toMatchObject({
    audit: { site: 'Galpão 2', auditor: null, status: 'draft', answers: ['no', null] },
    findings: [{ text: 'Pergunta de exemplo 1?', dueDate: '15/0' }],
  });

  const report = await reportOf(FINISHED);
  expect(report).toMatchObject({
    code: 'PRM-0332D828',
    audit: { auditor: 'Técnica de exemplo', status: 'finished', score: 67, revision: 2 },
    findings: [
      {
        position: 4,
        infractionGrade: 4,
        note: 'Sem trava',
        action: 'Substituir',
        responsible: 'Mestre de obras',
        dueDate: '2027-01-15',
      },
    ],
  });
  const photo = await deviceFiles.readBase64(report.findings[0].photoUris[0]);
  expect(Buffer.byteLength(photo, 'base64')).toBe(682);
});

test('its copy of an audit still replaces a damaged record', async () => {
  const { audits } = store.getState();
  disk.put(auditPaths(FINISHED).record, '');
  expect((await launch()).getState().audits).toEqual(audits);
});

test('every saved slice opens, and the book with its file', async () => {
  const { votes, nrs, attempts, premium, books, deliveries } = store.getState();
  const { id: pollId, options } = votes.repliedPoll;
  expect(votes.choices).toEqual({ [pollId]: options[0].id });
  expect(nrs).toMatchObject({
    entries: [{ id: 'NR-6' }, { id: 'NR-35' }],
    syncedAt: '2027-01-07T12:01:00.000Z',
    alerts: [{ nrId: 'NR-35', summary: 'Alterado um item de exemplo', read: false }],
    seenChangeIds: [nrs.alerts[0].id],
    changed: { 'NR-35': true },
    pushOptIn: false,
  });
  expect(attempts).toMatchObject([
    { score: 1, answers: [0, 3], mistakes: [{ question: { stem: 'Questão de exemplo 2?' } }] },
  ]);
  expect(premium.premiumUntil).toBe('2028-01-07T12:00:00.000Z');
  expect(deliveries).toMatchObject([{ title: 'DDS de exemplo', headcount: 12 }]);

  const [book] = Object.values(books);
  expect(book.title).toBe('Livro de exemplo');
  expect(await deviceFiles.readText(book.localPath)).toMatch(/^%PDF-/);
});

test('its NR text, cached list and CA lookup are there with no signal', async () => {
  expect((await store.dispatch(openNrText('NR-35'))).bodyMarkup).toContain('Redação de exemplo.');
  expect(hasCurrentText(store.getState().nrs, 'NR-35')).toBe(true);
  expect(await readCachedCopy({ files: deviceFiles }, CHECKLISTS)).toMatchObject({
    etag: '"exemplo"',
    data: [{ title: 'Checklist de exemplo', items: [{ order: 1 }, { order: 2 }] }],
  });
  expect(await readSavedCa(deviceFiles, '900001', Date.now())).toMatchObject({
    ca: { equipment: 'Equipamento de exemplo' },
  });
});

test('the installation keeps its ID', () => {
  store.dispatch(track('app_opened'));
  expect(post.mock.lastCall[1].installationId).toBe('c8cd2af6-16ad-4965-9a90-fe7ef1410cb6');
});
