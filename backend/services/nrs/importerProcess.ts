import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { Refusal } from '@prumo/domain/dtos/errors';
import type { NrDocument } from '../../importers/nr/readNrPdf';
import type { Comparison, TextPair } from './corrections';

const PROGRAM = new URL(`nrImporter.process${extname(import.meta.url)}`, import.meta.url);
const TIME_LIMIT_MS = 180_000;
const HEAP_LIMIT_MB = 512;

export type ImporterRequest = { bytes: Uint8Array } | TextPair;

export type ImporterAnswer<Result> =
  { result: Result } | { refusal: Pick<Refusal, 'code' | 'message'> };

export interface Importer {
  read: (bytes: Uint8Array) => Promise<NrDocument>;
  compare: (pair: TextPair) => Promise<Comparison>;
}

function startProcess() {
  const child = fork(PROGRAM, {
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: 'advanced',
  });
  const death = once(child, 'exit').then(([code, signal]) => {
    // A signal means that the file took it past its time or its memory.
    throw signal
      ? new Refusal('too_large', 'O PDF é complexo demais para ser lido.')
      : new Error(`The NR importer ended with code ${code}.`);
  });
  return { child, death };
}

async function runImporter<Outcome>(work: (importer: Importer) => Promise<Outcome>) {
  let running: ReturnType<typeof startProcess> | undefined;

  async function ask<Result>(request: ImporterRequest) {
    const { child, death } = (running ??= startProcess());
    const timer = setTimeout(() => child.kill(), TIME_LIMIT_MS);
    child.send(request);
    const [answer] = (await Promise.race([once(child, 'message'), death])
      .catch((error: unknown) => {
        running = undefined;
        throw error;
      })
      .finally(() => clearTimeout(timer))) as [ImporterAnswer<Result>];
    if ('refusal' in answer) throw new Refusal(answer.refusal.code, answer.refusal.message);
    return answer.result;
  }

  try {
    return await work({ read: (bytes) => ask({ bytes }), compare: ask });
  } finally {
    running?.child.kill();
  }
}

let lastImport: Promise<unknown> = Promise.resolve();

/** Reads and compares in a process of its own, one file at a time, so that requests go on. */
export function withImporterProcess<Outcome>(work: (importer: Importer) => Promise<Outcome>) {
  const outcome = lastImport.then(() => runImporter(work));
  lastImport = Promise.allSettled([outcome]).then(() => undefined);
  return outcome;
}
