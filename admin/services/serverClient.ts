import { errorReplySchema } from '@prumo/domain/dtos/errors';
import axios, { isAxiosError } from 'axios';
import type { z } from 'zod';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** The server's refusal, or our own when it gave no answer. Its message is fit to show. */
export type Failure = z.infer<typeof errorReplySchema>;

const UNANSWERED: Failure = {
  code: 'unanswered',
  message: 'O servidor não respondeu. Verifique a conexão e tente de novo.',
};

export const asFailure = (error: unknown): Failure =>
  errorReplySchema.safeParse(isAxiosError(error) ? error.response?.data : error).data ?? UNANSWERED;

export interface ServerRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Under /admin/api. */
  path: string;
  /** JSON, or a FormData for an upload. */
  body?: unknown;
}

const address = new URL('/admin/api', location.href);
// Expo's dev server has a port of its own. The built admin is served by the API itself.
address.port = process.env.EXPO_PUBLIC_API_PORT ?? address.port;

const http = axios.create({ baseURL: address.href, withCredentials: true });

export async function send({ method, path, body }: ServerRequest): Promise<unknown> {
  const timeout = body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
  return (await http.request<unknown>({ method, url: path, data: body, timeout })).data;
}
