import { resolve } from 'node:path';
import { openDatabase } from './data/database';
import { exitWithFailure } from './failure';
import { buildServer } from './server';
import { parseSettings, readEnvironment } from './settings';

async function serve() {
  const settings = parseSettings(readEnvironment());
  const db = await openDatabase(settings.DATABASE_URL);
  const server = await buildServer({
    db,
    clock: () => new Date(),
    settings,
    adminFolder: resolve('admin/dist'),
  });
  await server.listen({ port: settings.PORT, host: settings.HOST });

  await new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  // A proxy keeps its connection after the last answer, which would hold the stop up for 72 s.
  setInterval(() => server.server.closeIdleConnections(), 100).unref();
  await server.close();
  await db.$client.end();
}

serve().catch(exitWithFailure);
