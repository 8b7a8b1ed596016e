import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { refuseUnknownRoute } from '../errorHandler';

/** Serves the built admin. It is one page, so any address a browser opens gets that page. */
export const adminSite: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  await app.register(staticFiles, { root: folder, wildcard: false, globIgnore: ['**/*.map'] });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && !/\.\w+$/.test(request.url)
      ? reply.sendFile('index.html')
      : refuseUnknownRoute(),
  );
};
