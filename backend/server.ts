import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { adminApi } from './controllers/admin/adminApi';
import { adminSite } from './controllers/admin/adminSite';
import { handleError, refuseUnknownRoute } from './controllers/errorHandler';
import { publicApi } from './controllers/publicApi';
import { createReplyCache, type ReplyCache } from './controllers/replyCache';
import { setSecurityHeaders } from './controllers/securityHeaders';
import type { Context } from './services/context';
import type { Settings } from './settings';

interface ServerParts extends Context {
  settings: Settings;
  cache?: ReplyCache;
  /** The built admin, served at /admin. */
  adminFolder?: string;
  otherOrigins?: string[];
}

export async function buildServer(parts: ServerParts) {
  const { db, clock, settings, adminFolder, cache = createReplyCache(), otherOrigins = [] } = parts;
  const app = Fastify({
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    frameworkErrors: handleError,
    // Fastify's own request logs carry the caller's address, which Prumo never keeps.
    logController: new LogController({ disableRequestLogging: true }),
    logger: { level: settings.LOG_LEVEL, serializers: { req: ({ method }) => ({ method }) } },
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError).setNotFoundHandler(refuseUnknownRoute);

  app.addHook('onRequest', setSecurityHeaders);
  if (otherOrigins.length > 0) {
    await app.register(cors, {
      origin: otherOrigins,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['etag'],
    });
  }
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(rateLimit, { global: false, timeWindow: 60_000 });
  await app.register(swagger, {
    openapi: { info: { title: 'Prumo API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  const options = { context: { db, clock }, settings, cache, otherOrigins };
  await app.register(publicApi, options);
  await app.register(adminApi, options);
  if (adminFolder) await app.register(adminSite, { prefix: '/admin', folder: adminFolder });
  return app;
}
