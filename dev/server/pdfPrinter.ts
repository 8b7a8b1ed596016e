import type { FastifyPluginAsync } from 'fastify';
import { type Browser, chromium } from 'playwright-core';
import { chromiumOptions } from './chromium';

const MAX_HTML_BYTES = 256 * 1024 * 1024;

/** Does for the browser preview what expo-print does on a phone. Serve it on loopback only. */
export const pdfPrinter: FastifyPluginAsync = async (app) => {
  const options = { ...chromiumOptions(), handleSIGINT: false, handleSIGTERM: false };
  let browser: Promise<Browser> | undefined;
  app.addHook('onClose', async () => (await browser)?.close());

  app.post<{ Body: { html: string } }>(
    '/print',
    { bodyLimit: MAX_HTML_BYTES },
    async (request, reply) => {
      browser ??= chromium.launch(options);
      const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(request.body.html);
        return reply.type('application/pdf').send(await page.pdf({ format: 'A4' }));
      } finally {
        await page.close();
      }
    },
  );
};
