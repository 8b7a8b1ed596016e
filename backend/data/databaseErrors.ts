type SystemError = Error & { code?: string; port?: number };

const NETWORK_CODES = /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
// SQLSTATEs: broken link, refused sign-in, missing database, no free slot, shutdown.
const SERVER_CODES = /^(08...|28...|3D000|53300|55000|57P0.)$/;
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Client .* not queryable|SASL)/;

/** Drizzle wraps the driver's error in one whose message repeats the query and its values. */
export function rootCause(error: unknown): SystemError {
  if (!(error instanceof Error)) return new Error(String(error));
  return 'query' in error && error.cause ? rootCause(error.cause) : error;
}

export function isConnectionFailure(error: unknown): boolean {
  const { code = '', message } = rootCause(error);
  return NETWORK_CODES.test(code) || SERVER_CODES.test(code) || DRIVER_MESSAGES.test(message);
}

export const isUniqueViolation = (error: unknown) => rootCause(error).code === '23505';

/** A value that PostgreSQL cannot hold, such as half of a surrogate pair in JSON. */
export const isUnstorableValue = (error: unknown) => /^22...$/.test(rootCause(error).code ?? '');
