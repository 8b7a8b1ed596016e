import type { Tip } from '@prumo/domain/models/study';
import { narrowBy } from '@prumo/domain/rules/facets';
import { searchList } from '@prumo/domain/rules/listSearch';
import { useMemo } from 'react';
import { TIPS } from '../../services/study/studySources';
import { useServerData } from '../useServerData';

function matching(tips: readonly Tip[], search: string) {
  const { byTitle, byText } = searchList(
    tips,
    search,
    ({ title }) => title,
    ({ body }) => body,
  );
  return byTitle.concat(byText);
}

/** The tips that match, topic by topic, each topic under one spelling. */
export function useTips(search: string, topic: string) {
  const load = useServerData(TIPS);
  const topics = useMemo(() => narrowBy(load.data ?? [], 'topic', topic), [load.data, topic]);
  const rows = useMemo(
    () =>
      topics.facets
        .filter(({ value }) => !topics.value || value === topics.value)
        .flatMap(({ label, items }) =>
          matching(items, search).map((tip) => ({ tip, group: label })),
        ),
    [topics, search],
  );
  return { load, topics, rows };
}
