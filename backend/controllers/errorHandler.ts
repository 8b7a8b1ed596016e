import { Refusal } from '@prumo/domain/dtos/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  isConnectionFailure,
  isUniqueViolation,
  isUnstorableValue,
  rootCause,
} from '../data/databaseErrors';

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const [problem] = error.validation ?? [];
  if (problem) {
    const field = problem.instancePath.slice(1);
    return new Refusal('invalid_request', field ? `${field}: ${problem.message}` : undefined);
  }
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 429) return new Refusal('rate_limited');
  if (error.statusCode === 503) return new Refusal('database_unavailable');
  if ((error.statusCode ?? 500) < 500 || isUnstorableValue(error))
    return new Refusal('invalid_request');
  if (isUniqueViolation(error)) return new Refusal('duplicate');
  return new Refusal(isConnectionFailure(error) ? 'database_unavailable' : 'internal');
}

/** Turns anything thrown into `{code, message}`. An unknown error's text never reaches the client. */
export function handleError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, extra } = asRefusal(error);
  if (status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ stack: rootCause(error).stack, route: request.routeOptions.url }, code);
  }
  return reply.code(status).send({ ...extra, code, message });
}

export function refuseUnknownRoute(): never {
  throw new Refusal('not_found', 'Endereço não encontrado.');
}
