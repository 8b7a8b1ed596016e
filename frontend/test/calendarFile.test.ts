import { talkWith } from '@prumo/domain/test/support/talkExamples';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { calendarText } from '../services/talks/calendarFile';

const fileOf = (changes) => calendarText(talkWith(changes), new Date('2027-02-01T12:00:00Z'));

const linesOf = (file) => file.replace(/\r\n /g, '').split(/\r\n|[\r\n\u0085\u2028\u2029]/);

const propertiesOf = (file) => linesOf(file).map((line) => line.split(':')[0]);

test('the event has the talk’s instants in UTC, a reminder and escaped text', () => {
  expect(linesOf(fileOf({ theme: 'EPI, EPC; C:\\novo', speaker: 'A\r\nEND:VEVENT' }))).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Prumo//Palestras//PT',
    'BEGIN:VEVENT',
    `UID:${talkWith().id}`,
    'DTSTAMP:20270201T120000Z',
    'DTSTART:20270218T220000Z',
    'DTEND:20270218T230000Z',
    'SUMMARY:Palestra do Prumo: EPI\\, EPC\\; C:\\\\novo',
    expect.stringContaining('\\nCom A\\nEND:VEVENT\\n'),
    'LOCATION:https://example.org/ao-vivo',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    expect.stringMatching(/^DESCRIPTION:Palestra/),
    'TRIGGER:-PT15M',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('whatever an editor types stays text, in lines of at most 75 bytes', () => {
  const printable = [
    'END:VEVENT',
    'BEGIN:VALARM',
    '\n',
    ',',
    ';',
    ':',
    '\\',
    'n',
    '"',
    'ção ',
    '🦺',
  ];
  const textOf = (pieces) =>
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 60, size: 'max' });
  const anything = textOf([...printable, '\r', '\u2028', '\u0085', '\v', '\0']);
  fc.assert(
    fc.property(textOf(printable), anything, (theme, other) => {
      const file = fileOf({ theme, speaker: other, streamUrl: `https://example.org/${other}` });
      expect(propertiesOf(file)).toEqual(propertiesOf(fileOf({})));
      expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
      const event = ICAL.Component.fromString(file).getFirstSubcomponent('vevent');
      expect(event.getFirstPropertyValue('summary')).toBe(`Palestra do Prumo: ${theme}`);
    }),
    { seed: 3 },
  );
});
