import type { CaImportReport } from '@prumo/domain/dtos/caBase';
import { createProcessQueue } from '../childProcess';

export interface CaUpload {
  path: string;
  databaseUrl: string;
  now: Date;
}

const inProcess = createProcessQueue<CaUpload>({
  name: 'caImporter',
  beside: import.meta.url,
  timeLimitMs: 600_000,
  heapLimitMb: 256,
  whenOverwhelmed: 'A importação passou do limite de tempo ou de memória.',
});

export const importCaUpload = (upload: CaUpload) => inProcess((ask) => ask<CaImportReport>(upload));
