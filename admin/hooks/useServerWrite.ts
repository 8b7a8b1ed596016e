import type { ServerRequest } from '../services/serverClient';
import { serverQueries } from '../store/serverQueries';

/** Sends a change and gives the reply, or rejects with a Failure. Call it inside `useAttempt`. */
export function useServerWrite() {
  const [write] = serverQueries.useWriteMutation();
  return (method: ServerRequest['method'], path: string, body?: unknown) =>
    write({ method, path, body }).unwrap();
}
