import { expect, test } from 'vitest';
import { laterCopy, pollPhase, timeLeftLabel } from '../rules/pollView';
import { agendaAt, talkInvitation } from '../rules/talkAgenda';
import { pollWith, talkWith } from './support/talkExamples';

test.each([
  ['2027-01-04T03:00:00Z', 'Encerra em 7 dias'],
  ['2027-01-10T01:30:00Z', 'Encerra em 1 dia e 1 h'],
  ['2027-01-10T03:00:01Z', 'Encerra em 23 h e 59 min'],
  ['2027-01-11T02:00:00Z', 'Encerra em 1 h'],
  ['2027-01-11T02:59:59Z', 'Encerra em menos de 1 min'],
  ['2027-01-11T03:00:00Z', 'Votação aberta'],
])('at %s an open poll reads "%s"', (now, label) => {
  expect(timeLeftLabel(pollWith([0, 0]), new Date(now))).toBe(label);
});

test('a device’s clock ends a poll only when the server cannot be asked', () => {
  const poll = pollWith([1, 0]);
  expect(pollPhase(poll, new Date('2027-01-11T02:59:59Z'), false)).toBe('open');
  expect(pollPhase(poll, new Date(poll.closesAt), false)).toBe('expired');
  expect(pollPhase(poll, new Date(poll.closesAt), true)).toBe('open');
});

test('of two copies of a poll the later is shown, in whichever order they arrive', () => {
  const copies = [pollWith([1, 0]), pollWith([1, 1]), pollWith([1, 1], { status: 'closed' })];
  for (const [first, one] of copies.entries()) {
    for (const [second, other] of copies.entries()) {
      expect(laterCopy(one, other)).toBe(copies[Math.max(first, second)]);
    }
  }
  expect(laterCopy(copies[0], pollWith([9, 9], { id: 'another' }))).toBe(copies[0]);
});

test('an old copy of the talks is ordered and labelled by the present', () => {
  const talks = [
    talkWith({ month: '2027-03', startsAt: null }),
    talkWith(),
    talkWith({ month: '2027-01', startsAt: null }),
    talkWith({ month: '2026-12', startsAt: '2026-12-10T22:00:00Z' }),
  ];
  const agenda = agendaAt(talks, new Date('2027-02-18T22:59:59Z'));
  expect(agenda.map(({ month, status }) => `${month} ${status}`)).toEqual([
    '2027-02 live',
    '2027-03 unscheduled',
    '2027-01 lapsed',
    '2026-12 awaiting_recording',
  ]);
});

test('a shared talk offers the recording once the stream is over', () => {
  const talk = talkWith({ credentials: 'Ergonomista', recordingUrl: 'https://example.org/video' });
  expect(talkInvitation(agendaAt([talk], new Date('2027-02-19'))[0]).split('\n')).toEqual([
    'Palestra do Prumo de fevereiro de 2027: Ergonomia',
    'Com Palestrante de exemplo · Ergonomista',
    'Quando: quinta-feira, 18/02/2027, 19h (Brasília)',
    'Gravação: https://example.org/video',
  ]);
});
