import type { NrDocument } from '../../importers/nr/readNrPdf';
import { createProcessQueue } from '../childProcess';
import type { Comparison, TextPair } from './corrections';

export type ImporterRequest = { bytes: Uint8Array } | TextPair;

export interface Importer {
  read: (bytes: Uint8Array) => Promise<NrDocument>;
  compare: (pair: TextPair) => Promise<Comparison>;
}

const inProcess = createProcessQueue<ImporterRequest>({
  name: 'nrImporter',
  beside: import.meta.url,
  timeLimitMs: 180_000,
  heapLimitMb: 512,
  whenOverwhelmed: 'O PDF é complexo demais para ser lido.',
});

/** Reads and compares in a process of its own, one file at a time, so that requests go on. */
export const withImporterProcess = <Outcome>(work: (importer: Importer) => Promise<Outcome>) =>
  inProcess((ask) => work({ read: (bytes) => ask({ bytes }), compare: ask }));
