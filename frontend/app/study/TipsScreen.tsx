import { countOf } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { AppText } from '@prumo/ui/theme/AppText';
import { useState } from 'react';
import { FacetField } from '../../components/forms/study/FacetField';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useTips } from '../../hooks/study/useTips';

const tipCount = (count: number) => countOf(count, 'dica', 'dicas');

export function TipsScreen() {
  const [search, setSearch] = useState('');
  const [topic, setTopic] = useState('');
  const { load, topics, rows } = useTips(search, topic);
  const published = topics.facets.length > 0;
  return (
    <ListPage
      load={load}
      header={
        <>
          <PageTitle title="Dicas" subtitle="Orientações curtas para o dia a dia." />
          {published && (
            <>
              <SearchBar label="Buscar dica" value={search} onChange={setSearch} />
              <FacetField
                label="Tema"
                all="Todos os temas"
                narrowing={topics}
                countLabel={tipCount}
                onChange={setTopic}
              />
            </>
          )}
        </>
      }
      items={rows}
      keyOf={({ tip }) => tip.id}
      groupOf={({ group }) => group}
      renderItem={({ tip }) => (
        <Card>
          <AppText variant="title">{tip.title}</AppText>
          <AppText color="muted">{tip.body}</AppText>
        </Card>
      )}
      empty={
        published ? (
          <EmptyState
            icon="magnify"
            title="Nenhuma dica encontrada"
            message={topics.value ? 'Tente outra palavra ou outro tema.' : 'Tente outra palavra.'}
          />
        ) : (
          <NothingPublished
            icon="lightbulb-on-outline"
            title="Nenhuma dica publicada"
            load={load}
          />
        )
      }
    />
  );
}
