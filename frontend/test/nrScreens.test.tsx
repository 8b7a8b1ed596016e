import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Dimensions, View } from 'react-native';
import { createNrServer } from './support/nrServer';
import { openTab, press, renderApp } from './support/renderApp';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

/** Moves the clock, and lets the app notice. */
async function pass(hours) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

test('check 7: a release with no PushChannel, left open, tells of a change after 24 hours', async () => {
  const server = createNrServer();
  renderApp({ server });
  await screen.findByRole('button', { name: 'Alertas de NR' });
  server.change('NR-10', '<p>novo</p>');

  await pass(23);
  expect(server.requests).toEqual(['/nrs?body=false 200']);
  await pass(1);
  expect(screen.getByRole('button', { name: 'Alertas de NR: 1 não lido' })).toBeOnTheScreen();
  expect(screen.getByText(/^Há mudança nas NRs/)).toBeOnTheScreen();
});

test("the reader follows the system's text size without loading its page again", async () => {
  const sent = [];
  function HtmlView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: (text) => sent.push(JSON.parse(text)) }));
    return <View testID="page" {...props} />;
  }
  const setTextSize = (fontScale) =>
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
  setTextSize(1.3);
  const server = createNrServer();
  const post = jest.spyOn(server, 'post');
  renderApp({ server, HtmlView });
  await openTab('NRs');
  await press(/NR-6/);
  const { page } = (await screen.findByTestId('page')).props;
  expect(page.css).toContain('font-size: 130%');

  fireEvent(screen.getByTestId('page'), 'message', '{"type":"ready","headings":[]}');
  setTextSize(2);
  expect(sent.at(-1)).toEqual({ type: 'restyle', css: expect.stringContaining('font-size: 200%') });
  expect(screen.getByTestId('page').props.page).toBe(page);
  expect(post.mock.calls.map(([, { name }]) => name)).toEqual(['app_opened', 'nr_opened']);
});
