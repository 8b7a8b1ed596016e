import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { exitWithFailure } from '@prumo/backend/failure';
import { parseSettings, readEnvironment } from '@prumo/backend/settings';
import Fastify from 'fastify';
import { devDatabaseUrl } from '../server/devDatabase';
import { pdfPrinter } from '../server/pdfPrinter';
import { startDevServer } from '../server/startDevServer';
import { TEST_LOGIN } from '../server/testLogin';
import { runExpo } from './expo';
import { lanAddress, requireFreePort, untilServing } from './network';

const APP_PORT = 8081;
const ADMIN_PORT = 8082;

async function launch() {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? lanAddress() : 'localhost';
  const settings = parseSettings({
    LOG_LEVEL: 'error',
    ...readEnvironment(),
    DATABASE_URL: devDatabaseUrl(),
    HOST: lan ? '0.0.0.0' : 'localhost',
  });
  for (const port of [settings.PORT, APP_PORT, ADMIN_PORT]) await requireFreePort(port);

  const origins = [host, 'localhost', '127.0.0.1'].flatMap((name) =>
    [APP_PORT, ADMIN_PORT].map((port) => `http://${name}:${port}`),
  );
  const printer = Fastify().register(cors, { origin: origins }).register(pdfPrinter);
  const printerUrl = await printer.listen({ host: '127.0.0.1', port: 0 });
  await startDevServer(settings, origins);

  const bundlers = [
    runExpo('dev', ['start', '--port', `${APP_PORT}`, lan ? '--lan' : '--localhost'], {
      EXPO_PUBLIC_API_URL: `http://${host}:${settings.PORT}`,
      EXPO_PUBLIC_PRINTER_URL: printerUrl,
    }),
    runExpo('admin', ['start', '--port', `${ADMIN_PORT}`, '--localhost'], {
      EXPO_PUBLIC_API_PORT: `${settings.PORT}`,
    }),
  ];
  process.on('exit', () => bundlers.forEach((bundler) => bundler.kill()));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  for (const bundler of bundlers) bundler.on('exit', (code) => process.exit(code ?? 1));

  await Promise.all([untilServing(APP_PORT), untilServing(ADMIN_PORT)]);
  console.log(`
Prumo is running. The first page takes a while to bundle.
  App    http://localhost:${APP_PORT}${lan ? `   Expo Go: exp://${host}:${APP_PORT}` : ''}
  Admin  http://localhost:${ADMIN_PORT}   ${TEST_LOGIN.login} / ${TEST_LOGIN.password}
  API    http://localhost:${settings.PORT}/docs
`);
}

launch().catch(exitWithFailure);
