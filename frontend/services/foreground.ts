import { AppState } from 'react-native';

/** Runs `work` now and each time the app returns to the foreground, until the result is called. */
export function onForeground(work: () => unknown): () => void {
  work();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') work();
  });
  return () => subscription.remove();
}

/** Runs `work` at each interval and, since timers stop in the background, as `onForeground` does. */
export function repeatWhileOpen(work: () => unknown, intervalMs: number): () => void {
  const timer = setInterval(work, intervalMs);
  const stopListening = onForeground(work);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
