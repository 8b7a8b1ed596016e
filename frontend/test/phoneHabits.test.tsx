import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { createFakeServer } from '../../dev/stand-ins/fakeServer/fakeServer';
import { createNrServer } from './support/nrServer';
import { openTab, press, renderApp } from './support/renderApp';

beforeEach(() => jest.useFakeTimers());

test("a screen reader is told a field's error and a CA's status", async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderApp({ server: createFakeServer('fixtures', 0) });
  await press('Consultar CA');

  const spoken = { '12a4': /números/, 900001: /^CA 900001: Válido$/, 7: /^CA não encontrado$/ };
  for (const [typed, words] of Object.entries(spoken)) {
    fireEvent.changeText(await screen.findByLabelText('Número do CA'), typed);
    await press('Consultar');
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(words));
  }
});

if (Platform.OS === 'android') {
  test('the tab bar makes way for the keyboard', async () => {
    const keyboard = (event) =>
      act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400 } }));
    renderApp({ server: createNrServer() });
    await openTab('NRs');

    await keyboard('keyboardDidShow');
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
    await keyboard('keyboardDidHide');
    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });

  test("the back button closes the reader's search, the reader and the tab, then leaves", async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp');
    const back = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    renderApp({ server: createNrServer(), HtmlView: () => null });
    await openTab('NRs');
    await press(/NR-6/);
    await press('Buscar no texto');

    await back();
    expect(screen.getByRole('button', { name: 'Buscar no texto' })).toBeOnTheScreen();
    await back();
    expect(screen.getByRole('tab', { name: 'NRs' })).toBeSelected();
    await back();
    expect(screen.getByRole('tab', { name: 'Início' })).toBeSelected();
    expect(exit).not.toHaveBeenCalled();
    await back();
    expect(exit).toHaveBeenCalled();
  });
}
