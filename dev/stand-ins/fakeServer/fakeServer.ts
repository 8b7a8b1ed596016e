import { type ErrorCode, ERRORS } from '@prumo/domain/dtos/errors';
import { PAGE_SIZE } from '@prumo/domain/dtos/page';
import type { ServerClient, ServerReply } from '@prumo/frontend/services/serverClient';
import { LISTS, POLL, RECORDS } from './fixtures';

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
  404: async () => refusal('not_found'),
  409: async (path) =>
    isVote(path)
      ? refusal('already_voted', { poll: POLL, optionId: POLL.options[0]?.id })
      : fixtureAt(path),
  failure: () => Promise.reject(new Error('The fake server is down.')),
};

/** A server that answers from fixtures, in one of the ways above. */
export function createFakeServer(behaviour: string, delayMs: number): ServerClient {
  const answer = BEHAVIOURS[behaviour];
  if (!answer) throw new Error(`The fake server knows: ${Object.keys(BEHAVIOURS).join(', ')}.`);
  const delayed: Answer = (path) =>
    new Promise((done) => setTimeout(done, delayMs)).then(() => answer(path));
  return { get: delayed, post: delayed };
}
