/** HH:mm from "19:00", "19h", "9h30" or "1930", or null when that is no time of day. */
export function parseTimeOfDay(text: string): string | null {
  const match = /^([01]?\d|2[0-3])[:h]?([0-5]\d)?h?$/i.exec(text.trim());
  return match && `${match[1]?.padStart(2, '0')}:${match[2] ?? '00'}`;
}
