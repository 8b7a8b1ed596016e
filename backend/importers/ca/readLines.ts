import { isAscii } from 'node:buffer';
import { CA_EXPORT_MAX_BYTES } from '@prumo/domain/dtos/caBase';
import iconv from 'iconv-lite';
import { encodingOf } from '../textEncoding';
import { unpack } from './archives';
import { notAnExport, tooLarge } from './refusals';

const MAX_LINE_LENGTH = 1_000_000;

// Two, so that a character cut by the first one's end is whole.
const SAMPLE_CHUNKS = 2;

/** Goes through the file once, so that one too large or damaged is refused before any row is read. */
async function survey(path: string) {
  const fromFirstAccent: Buffer[] = [];
  let size = 0;
  for await (const chunk of unpack(path)) {
    size += chunk.length;
    if (size > CA_EXPORT_MAX_BYTES) throw tooLarge();
    const taken = fromFirstAccent.length;
    if (taken > 0 ? taken < SAMPLE_CHUNKS : !isAscii(chunk)) fromFirstAccent.push(chunk);
  }
  return { encoding: encodingOf(Buffer.concat(fromFirstAccent)) };
}

/** The file's lines. The last one is what follows the final line break, usually nothing. */
export async function* readLines(path: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder((await survey(path)).encoding);
  let rest = '';
  for await (const chunk of unpack(path)) {
    // A CR at the very end waits for the LF that may open the next chunk.
    const lines = (rest + decoder.write(chunk)).split(/\r?\n|\r(?!$)/);
    rest = lines.pop() ?? '';
    if (rest.length > MAX_LINE_LENGTH) throw notAnExport('O texto não se divide em linhas.');
    yield* lines;
  }
  yield* (rest + (decoder.end() ?? '')).split('\r');
}
