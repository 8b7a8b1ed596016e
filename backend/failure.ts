import { isConnectionFailure, rootCause } from './data/databaseErrors';

function explain(error: unknown): string {
  const { code, message, port } = rootCause(error);
  if (code === 'EADDRINUSE')
    return `Port ${port} is taken: stop the program that uses it and try again.`;
  if (isConnectionFailure(error)) {
    return `Cannot reach PostgreSQL (${message || code}): start it, or correct DATABASE_URL in .env.`;
  }
  return message;
}

/** Ends a command with one sentence for its operator, in place of a stack trace. */
export function exitWithFailure(error: unknown): never {
  console.error(explain(error));
  process.exit(1);
}
