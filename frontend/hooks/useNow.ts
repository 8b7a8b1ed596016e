import { useEffect, useState } from 'react';
import { repeatWhileOpen } from '../services/foreground';

/** The time, renewed at each interval and when the app returns to the foreground. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => repeatWhileOpen(() => setNow(new Date()), intervalMs), [intervalMs]);
  return now;
}
