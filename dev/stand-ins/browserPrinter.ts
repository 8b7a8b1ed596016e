import type { Printer } from '@prumo/frontend/services/services';
import { writeBlob } from './browserFiles';

/** A page cannot print itself to a file, so the dev launcher's Chromium does it. */
export const browserPrinter: Printer = {
  async printToPdf(html, path) {
    const reply = await fetch(`${process.env.EXPO_PUBLIC_PRINTER_URL}/print`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ html }),
    });
    if (!reply.ok) throw new Error(`The printer answered ${reply.status}.`);
    await writeBlob(path, await reply.blob());
  },
};
