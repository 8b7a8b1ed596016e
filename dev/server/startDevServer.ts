import { openDatabase } from '@prumo/backend/data/database';
import { buildServer } from '@prumo/backend/server';
import { loadContent } from '@prumo/backend/services/content/loadContent';
import { saveEditor } from '@prumo/backend/services/editors';
import type { Settings } from '@prumo/backend/settings';
import { createDatabaseIfMissing } from './devDatabase';
import { addCaSamples } from './samples/caSamples';
import { addFieldworkSamples } from './samples/fieldworkSamples';
import { addNrSamples } from './samples/nrSamples';
import { addStudySamples } from './samples/studySamples';
import { addTalkSamples } from './samples/talkSamples';
import { TEST_LOGIN } from './testLogin';

const SAMPLES = [addTalkSamples, addNrSamples, addStudySamples, addFieldworkSamples, addCaSamples];

/** The real server, on a database with the starter content, the samples and the test login. */
export async function startDevServer(settings: Settings, otherOrigins: string[]) {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const context = { db: await openDatabase(settings.DATABASE_URL), clock: () => new Date() };
  await loadContent(context);
  await saveEditor(context, TEST_LOGIN);
  for (const addSamples of SAMPLES) await addSamples(context);

  const server = await buildServer({ ...context, settings, otherOrigins });
  await server.listen({ port: settings.PORT, host: settings.HOST });
}
