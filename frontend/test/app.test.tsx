import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { sampleChecklist } from '../../domain/test/support/audits';
import { cameraPhoto } from '../../test/support/photos';
import { devicePhotos } from '../services/device/devicePhotos';
import { savedAudit } from './support/audits';
import { disk } from './support/disk';
import { killApp, launch, NO_NETWORK } from './support/launch';
import { picker } from './support/native/imagePicker';
import otherApps from './support/native/otherApps';
import { openTab, press, renderApp } from './support/renderApp';

const STORAGE_PROBLEM = 'Não foi possível abrir seus dados';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function storeDrafts(letters, ...sites) {
  const store = await launch();
  for (const site of sites) await savedAudit(store, letters, { site });
  killApp();
}

async function openDraft(letters) {
  await storeDrafts(letters, 'Galpão 1');
  renderApp();
  await openTab(/Auditorias/);
  await press(/Galpão 1/);
}

// Preparing a photo takes real time, which the fake clock of `findBy` would not wait for.
const preparing = jest.spyOn(devicePhotos, 'toReportJpeg');

async function findNewPhoto() {
  await waitFor(() => expect(preparing).toHaveBeenCalled());
  await act(() => preparing.mock.results[0].value);
  return screen.findByLabelText('Foto do item');
}

const savedAudits = async () => Object.values((await launch()).getState().audits);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
});
afterEach(() => expect(console.error).not.toHaveBeenCalled());

test("an audit runs from a checklist to the share sheet on the phone's own services", async () => {
  const get = (path) =>
    path === '/checklists'
      ? Promise.resolve({ status: 200, body: [sampleChecklist(1)] })
      : NO_NETWORK.get();
  picker.choice = [await cameraPhoto()];
  renderApp({ server: { ...NO_NETWORK, get } });

  for (const tab of [/NRs/, /Estudo/, /Mais/, /Auditorias/]) await openTab(tab);
  await press('Nova auditoria');
  await press('Checklist');
  await press(/Checklist de exemplo/, 'radio');
  await type('Local', 'Obra São João');
  await type('Data', '07012027');
  await press('Começar auditoria');
  await press('Não conforme', 'radio');
  await type('Observação', 'Sem trava');
  await press('Câmera');
  await findNewPhoto();
  await press('Concluir');
  await screen.findByText('1 não conformidade');
  await pass(100);

  screen.unmount();
  disk.moveContainer('/B');
  renderApp();
  await openTab(/Auditorias/);
  await press(/Obra São João/);
  const [{ uri }] = (await screen.findByLabelText('Foto do item')).props.source;
  expect(disk.get(new URL(uri).pathname)).toBeDefined();
  await press('Compartilhar');

  await waitFor(() => expect(otherApps.shareAsync).toHaveBeenCalled());
  const shared = new URL(otherApps.shareAsync.mock.lastCall[0]).pathname;
  expect(shared).toMatch(/^\/B\/.*\/Inspecao_NR-35_Obra-Sao-Joao_2027-01-07\.pdf$/);
  expect(String(disk.get(shared))).toMatch(/Sem trava.*data:image\/jpeg/s);
});

describe('when storage does not answer at launch', () => {
  const failing = () => {
    throw new Error('EIO');
  };
  const slow = () => new Promise((answer) => setTimeout(answer, 6000));

  async function expectAllAudits() {
    await openTab(/Auditorias/);
    expect(await screen.findAllByText(/^Galpão \d$/)).toHaveLength(3);
    await pass(7000);
    expect(await savedAudits()).toHaveLength(3);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  }

  beforeEach(async () => {
    await storeDrafts('y.', 'Galpão 1', 'Galpão 2', 'Galpão 3');
    AsyncStorage.setItem.mockClear();
    disk.changes = [];
  });

  test.each([
    ['a failed read of the files', () => (disk.onRead = failing)],
    ['a slow read of the files', () => (disk.onRead = slow)],
    ['a failed read of the ID', () => AsyncStorage.getItem.mockImplementationOnce(failing)],
  ])(
    'after %s nothing is written, and Retry brings back audits and ID',
    async (_, breakStorage) => {
      breakStorage();
      renderApp();
      await pass(5500);
      expect(screen.getByText(STORAGE_PROBLEM)).toBeOnTheScreen();
      expect(disk.changes).toEqual([]);

      disk.heal();
      await press('Tentar de novo');
      await expectAllAudits();
    },
  );

  test('a slow read that ends by itself opens the app', async () => {
    disk.onRead = slow;
    renderApp();
    await pass(5500);
    disk.heal();
    await expectAllAudits();
  });
});

test('a failed write is shown until saving again succeeds', async () => {
  await openDraft('.');
  disk.fault = 'full';
  await press('Conforme', 'radio');
  await press('Salvar de novo');
  await pass(100);
  expect(screen.getByText(/não foram salvas/)).toBeOnTheScreen();

  disk.heal();
  await press('Salvar de novo');
  await pass(100);
  expect(screen.queryByText(/não foram salvas/)).toBeNull();
  expect(await savedAudits()).toMatchObject([{ answers: ['yes'] }]);
});

test('a denied camera explains, offers Settings and lets the audit go on', async () => {
  picker.cameraAllowed = false;
  await openDraft('n');
  await press('Câmera');
  await screen.findByText('Sem acesso à câmera');
  await press('Abrir ajustes');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Concluir');
  expect(await screen.findByText('1 não conformidade')).toBeOnTheScreen();
});

test('ended behind the camera, the app keeps the note being typed and, on Android, the photo', async () => {
  Object.assign(picker, { endsApp: true, choice: [await cameraPhoto()] });
  await openDraft('yyyyyyn...');
  await type('Observação', 'Talabarte sem trava');
  await press('Câmera');
  expect(picker.opened).toHaveLength(1);
  screen.unmount();
  expect(String(disk.get(disk.files('audits')[0]))).toContain('Talabarte sem trava');

  renderApp();
  if (Platform.OS === 'android') {
    expect(await findNewPhoto()).toBeOnTheScreen();
  } else {
    await openTab(/Auditorias/);
    await press(/Galpão 1/);
  }
  expect(await screen.findByDisplayValue('Talabarte sem trava')).toBeOnTheScreen();
  expect(screen.getByText('7/10 respondidos')).toBeOnTheScreen();
});
