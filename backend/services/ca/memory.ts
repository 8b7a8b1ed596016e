import { LRUCache } from 'lru-cache';
import { createBatcher } from '../batcher';
import type { Context } from '../context';
import { findCas } from './records';

// Room for the Ministry's whole base.
const MAX_BYTES = 80 * 1024 * 1024;
const MAX_NUMBERS = 100_000;

/** Gives a CA as JSON, or false if there is none, and remembers answers until the edition changes. */
export function createCaMemory(context: Context) {
  const answers = new LRUCache<string, Buffer | false>({
    max: MAX_NUMBERS,
    maxSize: MAX_BYTES,
    sizeCalculation: (json) => (json ? json.length : 1),
  });
  let remembered: string | undefined;

  const readTogether = createBatcher(async (numbers: string[]) => {
    const records = await findCas(context, numbers.map(Number));
    return new Map(records.map((ca) => [ca.number, Buffer.from(JSON.stringify(ca))]));
  });

  async function read(edition: string, number: string) {
    const json = (await readTogether(edition, number)).get(number) ?? false;
    if (edition === remembered) answers.set(number, json);
    return json;
  }

  return function recall(edition: string, number: string) {
    if (edition !== remembered) answers.clear();
    remembered = edition;
    return answers.get(number) ?? read(edition, number);
  };
}
