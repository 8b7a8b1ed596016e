import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import nativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import { DeviceHtmlView } from '../services/device/DeviceHtmlView';

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

const PAGE = { markup: '<h1>Amostra</h1>', css: 'h1 {}', script: 'send("olá")' };
const view = (props?) => (
  <DeviceHtmlView label="Texto" page={PAGE} onMessage={() => {}} {...props} />
);
const nativeView = () => screen.getByLabelText('Texto');

test('the page loads once, and only our script and style carry its nonce', () => {
  render(view());
  const { html } = nativeView().props.newSource;
  const [, nonce] = html.match(/default-src 'none'; script-src 'nonce-([^']+)';/);
  expect(html.match(new RegExp(`<\\w+(?= nonce="${nonce}")`, 'g'))).toEqual(['<style', '<script']);
  expect(html.lastIndexOf(nonce)).toBeLessThan(html.indexOf(PAGE.markup));

  screen.rerender(view());
  expect(nativeView().props.newSource.html).toBe(html);
  screen.rerender(view({ page: { ...PAGE } }));
  expect(nativeView().props.newSource.html).not.toContain(nonce);
});

test('messages pass both ways', () => {
  const [ref, onMessage] = [createRef(), jest.fn()];
  const posted = jest.spyOn(Commands, 'postMessage').mockImplementation();
  render(view({ ref, onMessage }), { createNodeMock: () => ({}) });

  ref.current.postMessage('ida');
  nativeView().props.onMessage({ nativeEvent: { data: 'volta' } });
  expect(posted).toHaveBeenCalledWith(expect.anything(), 'ida');
  expect(onMessage.mock.calls).toEqual([['volta']]);
  expect(nativeView().props.messagingEnabled).toBe(true);
});

test.each([
  ['about:blank', true],
  ['https://example.org/', false],
  ['file:///amostra.json', false],
  ['tel:000', false],
])('loading %s is allowed: %s, and no other app is asked', (url, allowed) => {
  render(view());
  nativeView().props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 1 } });
  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(allowed, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('%s brings a new view', (event) => {
  render(view());
  const dead = nativeView();
  fireEvent(dead, event, { nativeEvent: {} });
  expect(nativeView() === dead).toBe(false);
});
