import { errorReplySchema } from '@prumo/domain/dtos/errors';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ServerReply {
  status: number;
  body: unknown;
  etag?: string;
}

/** Resolves with whatever the server answers, and rejects when no answer comes in time. */
export interface ServerClient {
  get(path: string, etag?: string): Promise<ServerReply>;
  post(path: string, body: object): Promise<ServerReply>;
}

/** The code of a refusal by our server. A captive portal's page has none, whatever its status. */
export const refusalCode = ({ body }: ServerReply) => errorReplySchema.safeParse(body).data?.code;

export function createServerClient(baseURL: string): ServerClient {
  const http = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  async function send(config: Parameters<typeof http.request>[0]): Promise<ServerReply> {
    const { status, data, headers } = await http.request<unknown>(config);
    return {
      status,
      body: data,
      etag: typeof headers.etag === 'string' ? headers.etag : undefined,
    };
  }

  return {
    get: (url, etag) => send({ url, headers: { 'If-None-Match': etag } }),
    post: (url, data) => send({ url, data, method: 'POST' }),
  };
}
