import { afterEach, expect, test, vi } from 'vitest';
import { brasiliaInstant } from '../rules/dates';
import { weekAt } from '../rules/pollCalendar';
import { brasiliaTimeLabel, localTimeLabel } from '../rules/talkWording';
import { parseTimeOfDay } from '../rules/timeOfDay';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Sao_Paulo', null],
  ['America/Manaus', '18h no horário local'],
  ['UTC', '22h no horário local'],
  ['Asia/Kolkata', '3h30 de 19/02 no horário local'],
])('a device in %s keeps Brasília time', (zone, localTime) => {
  vi.stubEnv('TZ', zone);
  const startsAt = brasiliaInstant('2027-02-18', '19:00').toISOString();

  expect(startsAt).toBe('2027-02-18T22:00:00.000Z');
  expect(brasiliaTimeLabel(startsAt)).toBe('quinta-feira, 18/02/2027, 19h (Brasília)');
  expect(localTimeLabel(startsAt)).toBe(localTime);
  expect(weekAt(new Date('2027-01-11T02:59:59Z'))).toBe('2027-01-04');
  expect(weekAt(new Date('2027-01-11T03:00:00Z'))).toBe('2027-01-11');
});

test('a time of day is read as people type it', () => {
  for (const text of ['19:00', '19', '19h', '19H00', '1900', '19:00h', ' 19:00 ']) {
    expect(parseTimeOfDay(text), text).toBe('19:00');
  }
  expect(['9h30', '930', '0:05'].map(parseTimeOfDay)).toEqual(['09:30', '09:30', '00:05']);
  for (const text of ['', '24:00', '19:60', '19:5', '7pm']) {
    expect(parseTimeOfDay(text), text).toBeNull();
  }
});
