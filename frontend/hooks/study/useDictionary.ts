import type { Term } from '@prumo/domain/models/study';
import { initialOf, searchList } from '@prumo/domain/rules/listSearch';
import { useMemo } from 'react';
import { TERMS } from '../../services/study/studySources';
import { useServerData } from '../useServerData';

/** The terms that match by name, from A to Z, and then those that match by their definition. */
export function useDictionary(search: string) {
  const load = useServerData(TERMS);
  const found = useMemo(() => {
    const { byTitle, byText } = searchList(
      load.data ?? [],
      search,
      ({ term }) => term,
      ({ definition }) => definition,
    );
    const mentions = new Set(byText);
    return {
      terms: byTitle.concat(byText),
      groupOf: (entry: Term) => (mentions.has(entry) ? 'Na definição' : initialOf(entry.term)),
    };
  }, [load.data, search]);
  return { load, ...found };
}
