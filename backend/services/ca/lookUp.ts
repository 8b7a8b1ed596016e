import { Refusal } from '@prumo/domain/dtos/errors';
import { createBatcher } from '../batcher';
import type { Context } from '../context';
import { findCas, readCaBase } from './records';

/** Looks CAs up by number. Lookups that arrive together share one query. */
export function createCaLookUp(context: Context) {
  const readTogether = createBatcher(async (numbers: string[]) => {
    const found = await findCas(context, numbers.map(Number));
    if (found.length === 0 && !(await readCaBase(context))) {
      throw new Refusal('ca_base_unavailable');
    }
    return new Map(found.map((ca) => [ca.number, ca]));
  });

  return async function lookUp(number: string) {
    const ca = (await readTogether('cas', number)).get(number);
    if (!ca) throw new Refusal('not_found', 'CA não encontrado');
    return ca;
  };
}
