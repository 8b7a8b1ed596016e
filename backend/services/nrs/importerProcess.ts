import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { Refusal } from '@prumo/domain/dtos/errors';
import type { NrDocument } from '../../importers/nr/readNrPdf';
import type { Comparison, TextPair } from './corrections';

const PROGRAM = new URL(`nrImporter.process${extname(import.meta.url)}`, import.meta.url);
const TIME_LIMIT_MS = 180_000;
const HEAP_LIMIT_MB = 700;

export type ImporterRequest = { bytes: Uint8Array } | TextPair;

export type ImporterAnswer<Result> =
  { result: Result } | { refusal: Pick<Refusal, 'code' | 'message'> };

interface Importer {
  read: (bytes: Uint8Array) => Promise<NrDocument>;
  compare: (pair: TextPair) => Promise<Comparison>;
}

async function runImporter<Outcome>(work: (importer: Importer) => Promise<Outcome>) {
  const child = fork(PROGRAM, {
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: 'advanced',
    timeout: TIME_LIMIT_MS,
  });
  const ended = once(child, 'exit').then(([code, signal]) => {
    // A signal means that the file took it past its time or its memory.
    throw signal
      ? new Refusal('too_large', 'O PDF é complexo demais para ser lido.')
      : new Error(`The NR importer ended with code ${code}.`);
  });

  async function ask<Result>(request: ImporterRequest) {
    child.send(request);
    const [answer] = (await Promise.race([once(child, 'message'), ended])) as [
      ImporterAnswer<Result>,
    ];
    if ('refusal' in answer) throw new Refusal(answer.refusal.code, answer.refusal.message);
    return answer.result;
  }

  try {
    return await work({ read: (bytes) => ask({ bytes }), compare: ask });
  } finally {
    child.kill();
  }
}

let lastImport: Promise<unknown> = Promise.resolve();

/** Reads and compares in a process of its own, one file at a time, so that requests go on. */
export function withImporterProcess<Outcome>(work: (importer: Importer) => Promise<Outcome>) {
  const outcome = lastImport.then(() => runImporter(work));
  lastImport = Promise.allSettled([outcome]).then(() => undefined);
  return outcome;
}
