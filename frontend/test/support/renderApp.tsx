import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../app/App';
import { createDeviceServices } from '../../services/device/deviceServices';
import type { Services } from '../../services/services';
import { NO_NETWORK } from './launch';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Nothing is laid out here, so the list is told its sizes, as FlashList's own jest setup does.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(740),
    measureFirstChildLayout: sized(740),
    measureItemLayout: sized(200),
  };
});

/** Draws the whole app on the services that a release has, with no network unless a server is given. */
export function renderApp(given: Partial<Services> = {}) {
  const services = { ...createDeviceServices('https://example.org'), server: NO_NETWORK, ...given };
  return render(<App services={services} />);
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const openTab = (name: string | RegExp) =>
  press(name, Platform.OS === 'ios' ? 'button' : 'tab');
