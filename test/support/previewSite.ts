import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import { pdfPrinter } from '../../dev/server/pdfPrinter';

export const PHONE = {
  viewport: { width: 360, height: 740 },
  isMobile: true,
  hasTouch: true,
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** Serves the exported phone preview and its printer, and hands /api to the server given to `use`. */
export async function startPreviewSite() {
  const site = Fastify({ forceCloseConnections: true });
  let api;
  site.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith('/api/')) return;
    request.raw.url = request.url.slice('/api'.length);
    api.routing(request.raw, reply.hijack().raw);
  });
  site.register(staticFiles, { root: resolve('dev/dist') });
  site.register(pdfPrinter, { prefix: '/printer' });
  return {
    url: await site.listen({ host: '127.0.0.1', port: 0 }),
    use: async (server) => (api = await server.app.ready()),
    stop: () => site.close(),
  };
}
