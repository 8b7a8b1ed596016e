import { createBatcher } from '../batcher';
import type { Context } from '../context';
import { findCas } from './records';

// The Ministry's whole base takes about 45 MB. Pages that are never written cost nothing.
const ROOM_BYTES = 64 * 1024 * 1024;
const NUMBERS = 1_000_000;
const UNKNOWN = 0;
const ABSENT = -1;

/**
 * Gives a CA as JSON, or nothing if there is none, and remembers answers until the edition changes.
 * They lie end to end in one buffer, which takes a third less memory than a buffer for each.
 */
export function createCaMemory(context: Context, roomBytes = ROOM_BYTES) {
  const bytes = Buffer.alloc(roomBytes);
  const starts = new Int32Array(NUMBERS);
  const ends = new Int32Array(NUMBERS);
  let used = 0;
  let remembered: string | undefined;

  const readTogether = createBatcher(async (numbers: number[]) => {
    const records = await findCas(context, numbers);
    return new Map(records.map((ca) => [Number(ca.number), Buffer.from(JSON.stringify(ca))]));
  });

  function forgetAll() {
    ends.fill(UNKNOWN);
    used = 0;
  }

  function remember(number: number, json: Buffer | undefined) {
    if (json && used + json.length > roomBytes) forgetAll();
    starts[number] = used;
    used += json?.copy(bytes, used) ?? 0;
    ends[number] = json ? used : ABSENT;
  }

  async function read(edition: string, number: number) {
    const json = (await readTogether(edition, number)).get(number);
    if (edition === remembered && ends[number] === UNKNOWN) remember(number, json);
    return json;
  }

  return function recall(edition: string, number: number) {
    if (edition !== remembered) forgetAll();
    remembered = edition;
    const end = ends[number];
    if (end === UNKNOWN) return read(edition, number);
    // A copy, since the next edition may write here while a slow client is still being answered.
    return end === ABSENT ? undefined : Buffer.from(bytes.subarray(starts[number], end));
  };
}
