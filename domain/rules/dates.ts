import { lightFormat } from 'date-fns/lightFormat';

// A calendar day is a YYYY-MM-DD string, so that no time zone can shift it.

const BRASILIA = 'America/Sao_Paulo';
export const DAY_MS = 86_400_000;

const WEEKDAYS = [
  'domingo',
  'segunda-feira',
  'terça-feira',
  'quarta-feira',
  'quinta-feira',
  'sexta-feira',
  'sábado',
];
export const MONTH_NAMES = [
  'janeiro',
  'fevereiro',
  'março',
  'abril',
  'maio',
  'junho',
  'julho',
  'agosto',
  'setembro',
  'outubro',
  'novembro',
  'dezembro',
];

/** The calendar day in the device's zone. */
export const dayOf = (instant: Date) => lightFormat(instant, 'yyyy-MM-dd');

/** HH:mm in the device's zone. */
export const timeOf = (instant: Date) => lightFormat(instant, 'HH:mm');

let brasiliaFormat: Intl.DateTimeFormat | undefined;

/** YYYY-MM-DDTHH:mm in Brasília. It asks only for digits, as Hermes cannot be relied on for offsets. */
function brasiliaClock(instant: Date): string {
  brasiliaFormat ??= new Intl.DateTimeFormat('en-US', {
    timeZone: BRASILIA,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  const numbers = brasiliaFormat.format(instant).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hours = NaN, minutes] = numbers;
  // Some engines call midnight 24:00.
  return new Date(Date.UTC(year, month - 1, day, hours % 24, minutes)).toISOString().slice(0, 16);
}

const brasiliaOffsetMs = (at: number) => Date.parse(`${brasiliaClock(new Date(at))}Z`) - at;

export const brasiliaDayOf = (instant: Date) => brasiliaClock(instant).slice(0, 10);

export const brasiliaTimeOf = (instant: Date) => brasiliaClock(instant).slice(11);

/** The instant at which clocks in Brasília show that day and HH:mm. */
export function brasiliaInstant(day: string, time = '00:00'): Date {
  const shown = Date.parse(`${day}T${time}Z`);
  // Twice, since daylight saving time can change the offset between the guess and the instant.
  const guess = shown - brasiliaOffsetMs(shown);
  return new Date(shown - brasiliaOffsetMs(guess));
}

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthOf = (day: string) => day.slice(0, 7);

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

/** 0 is Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay();

export const weekdayName = (day: string) => WEEKDAYS[weekdayOf(day)] ?? '';

/** Takes a month or a day. */
export const monthName = (month: string) => MONTH_NAMES[Number(month.slice(5, 7)) - 1] ?? '';

/** "fevereiro de 2027". */
export const monthLabel = (month: string) => `${monthName(month)} de ${month.slice(0, 4)}`;

/** dd/MM/yyyy. */
export const formatDay = (day: string) => day.split('-').reverse().join('/');

/** dd/MM. */
export const formatShortDay = (day: string) => formatDay(day).slice(0, 5);

/** dd/MM/yyyy of an instant, in the device's zone. */
export const formatLocalDay = (instant: Date | string | number) =>
  formatDay(dayOf(new Date(instant)));

/** The day that d/M/yyyy names, or null when there is no such day. */
export function parseDay(text: string): string | null {
  if (!/^\d{1,2}\/\d{1,2}\/\d{4}$/.test(text)) return null;
  const day = text
    .split('/')
    .reverse()
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day ? day : null;
}
