import { AppState } from 'react-native';

/** Runs `work` now and each time the app returns to the foreground, until the result is called. */
export function onForeground(work: () => unknown): () => void {
  work();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') work();
  });
  return () => subscription.remove();
}
