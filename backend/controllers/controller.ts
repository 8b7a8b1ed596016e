import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../services/context';
import type { Settings } from '../settings';
import type { ReplyCache } from './replyCache';

interface ControllerOptions {
  context: Context;
  settings: Settings;
  cache: ReplyCache;
  /** Browser origins, besides the server's own, that may call the API. */
  otherOrigins: string[];
}

export type Controller = FastifyPluginAsyncZod<ControllerOptions>;
