import { type ErrorCode, ERRORS } from '@prumo/domain/dtos/errors';
import { PAGE_SIZE } from '@prumo/domain/dtos/page';
import type { ServerClient, ServerReply } from '@prumo/frontend/services/serverClient';
import { LISTS, POLL, RECORDS } from './fixtures';

const DELAY_MS = 8000;

type Answer = (path: string) => Promise<ServerReply>;

function refusal(code: ErrorCode, extra?: object): ServerReply {
  const [status, message] = ERRORS[code];
  return { status, body: { ...extra, code, message } };
}

const isVote = (path: string) => path.endsWith('/votes');

function fixtureAt(path: string, { empty = false } = {}): ServerReply {
  if (isVote(path)) return { status: 201, body: POLL };
  const route = path.replace(/\?.*/, '');
  const items = LISTS[route] && (empty ? [] : LISTS[route]);
  if (items && path.includes('page=')) {
    return { status: 200, body: { items, total: items.length, page: 1, pageSize: PAGE_SIZE } };
  }
  const body = items ?? (empty ? undefined : RECORDS[route]);
  return body ? { status: 200, body } : refusal('not_found');
}

const BEHAVIOURS: Record<string, Answer> = {
  fixtures: async (path) => fixtureAt(path),
  empty: async (path) => fixtureAt(path, { empty: true }),
  slow: (path) => new Promise((answer) => setTimeout(() => answer(fixtureAt(path)), DELAY_MS)),
  404: async () => refusal('not_found'),
  409: async (path) =>
    isVote(path)
      ? refusal('already_voted', { poll: POLL, optionId: POLL.options[0]?.id })
      : fixtureAt(path),
  failure: () => Promise.reject(new Error('The fake server is down.')),
};

/** A server that answers from fixtures, in one of the ways above. */
export function createFakeServer(behaviour: string): ServerClient {
  const answer = BEHAVIOURS[behaviour];
  if (!answer) throw new Error(`The fake server knows: ${Object.keys(BEHAVIOURS).join(', ')}.`);
  return { get: answer, post: answer };
}
