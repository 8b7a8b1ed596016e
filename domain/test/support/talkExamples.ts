import type { Poll } from '../../models/poll';
import type { Talk } from '../../models/talk';

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** The open poll of 4 to 10 January 2027, whose themes A, B, C… have those counts. */
export const pollWith = (counts, changes = {}): Poll => ({
  id: idOf(100),
  weekStart: '2027-01-04',
  status: 'open',
  closesAt: '2027-01-11T03:00:00.000Z',
  winnerOptionId: null,
  options: counts.map((votes, index) => ({
    id: idOf(index),
    themeId: idOf(index + 10),
    theme: 'ABCDEFGH'[index],
    description: '',
    votes,
  })),
  ...changes,
});

/** A talk of one hour on 18 February 2027, at 19:00 in Brasília. */
export const talkWith = (changes = {}): Talk => ({
  id: idOf(200),
  month: '2027-02',
  theme: 'Ergonomia',
  decidedBy: 'editor',
  contenders: [],
  speaker: 'Palestrante de exemplo',
  credentials: '',
  startsAt: '2027-02-18T22:00:00.000Z',
  durationMinutes: 60,
  streamUrl: 'https://example.org/ao-vivo',
  recordingUrl: null,
  status: 'scheduled',
  link: 'https://example.org/ao-vivo',
  ...changes,
});
