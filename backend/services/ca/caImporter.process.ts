import { Refusal } from '@prumo/domain/dtos/errors';
import { openDatabase } from '../../data/database';
import { isConnectionFailure } from '../../data/databaseErrors';
import { answerRequests } from '../childProcess';
import { importCaExport } from './importing';
import type { CaUpload } from './uploads';

answerRequests(async ({ path, databaseUrl, now }: CaUpload) => {
  try {
    const db = await openDatabase(databaseUrl);
    return await importCaExport({ db, clock: () => now }, path).finally(() => db.$client.end());
  } catch (error) {
    throw isConnectionFailure(error) ? new Refusal('database_unavailable') : error;
  }
});
