import type { Term } from '@prumo/domain/models/study';
import { initialOf, searchList } from '@prumo/domain/rules/listSearch';
import { useMemo } from 'react';
import { TERMS } from '../../services/study/studySources';
import { useServerData } from '../useServerData';

/** The terms under their letters or, in a search, under where they matched. */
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
    const placeOfMatch = (entry: Term) => (mentions.has(entry) ? 'Na definição' : 'No termo');
    return {
      terms: byTitle.concat(byText),
      groupOf: search.trim() ? placeOfMatch : ({ term }: Term) => initialOf(term),
    };
  }, [load.data, search]);
  return { load, ...found };
}
