import { useEffect, useState } from 'react';
import { onForeground } from '../services/foreground';

/** The time, renewed at each interval and when the app returns to the foreground. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, intervalMs);
    const stopListening = onForeground(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [intervalMs]);
  return now;
}
