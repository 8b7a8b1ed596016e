import { pollWith } from '@prumo/domain/test/support/talkExamples';
import { castVote } from '../store/talks/castVote';
import { launch } from './support/launch';

jest.useFakeTimers();

const poll = pollWith([1, 0]);
const [first, second] = poll.options.map(({ id }) => id);
const refusal = (code, extra = {}) => ({ code, message: 'Motivo.', ...extra });

test.each([
  ['a 201', 201, poll, 'counted', second],
  ['a repeat', 409, refusal('already_voted', { poll, optionId: first }), 'repeated', first],
  ['a late vote', 410, refusal('poll_closed', { poll }), 'late', undefined],
  ['too many votes', 429, refusal('rate_limited'), 'unconfirmed', undefined],
  ['a captive portal', 200, '<h1>Wi-Fi</h1>', 'unconfirmed', undefined],
  ['a 200 with the poll', 200, poll, 'unconfirmed', undefined],
  ['a proxy’s 201', 201, { ok: true }, 'unconfirmed', undefined],
  ['a proxy’s 409', 409, 'Conflict', 'unconfirmed', undefined],
])('after %s, the next launch holds only what was counted', async (_, status, body, kind, kept) => {
  const reply = async () => ({ status, body });
  const store = await launch({ server: { post: reply, get: reply } });
  expect(await store.dispatch(castVote(poll.id, second))).toMatchObject({ kind });
  expect((await launch()).getState().votes.choices[poll.id]).toBe(kept);
});
