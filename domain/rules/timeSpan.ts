import { countOf } from './text';

const MINUTES_A_DAY = 1440;

/** The two largest units, rounded down: "3 dias e 14 h", "1 h e 30 min", "45 min". */
export function spanLabel(minutes: number): string {
  const days = Math.floor(minutes / MINUTES_A_DAY);
  const hours = Math.floor((minutes % MINUTES_A_DAY) / 60);
  const rest = days > 0 ? 0 : Math.floor(minutes % 60);
  const parts = [
    days && countOf(days, 'dia', 'dias'),
    hours && `${hours} h`,
    rest && `${rest} min`,
  ];
  return parts.filter(Boolean).join(' e ') || 'menos de 1 min';
}

/** The time until an instant, or null once it has come. */
export function timeUntil(instant: string, now: Date): string | null {
  const minutes = (Date.parse(instant) - now.getTime()) / 60_000;
  return minutes > 0 ? spanLabel(minutes) : null;
}
