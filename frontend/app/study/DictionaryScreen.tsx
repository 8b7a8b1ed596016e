import { Card } from '@prumo/ui/cards/Card';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { useState } from 'react';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useDictionary } from '../../hooks/study/useDictionary';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function DictionaryScreen({ navigation }: ScreenProps<'Dictionary'>) {
  const [search, setSearch] = useState('');
  const { load, terms, groupOf } = useDictionary(search);
  const published = Boolean(load.data?.length);
  return (
    <ListPage
      load={load}
      header={
        <>
          <PageTitle title="Dicionário" subtitle="Os termos de segurança e saúde, de A a Z." />
          {published && <SearchBar label="Buscar termo" value={search} onChange={setSearch} />}
        </>
      }
      items={terms}
      keyOf={({ id }) => id}
      groupOf={groupOf}
      renderItem={({ id, term, definition }) => (
        <Card onPress={() => navigation.navigate('Term', { termId: id })}>
          <Row>
            <Stack gap="none" grow>
              <AppText variant="title">{term}</AppText>
              <AppText aria-hidden color="muted" numberOfLines={1}>
                {definition}
              </AppText>
            </Stack>
            <Icon name="chevron-right" />
          </Row>
        </Card>
      )}
      empty={
        published ? (
          <EmptyState
            icon="magnify"
            title="Nenhum termo encontrado"
            message="Tente a sigla ou só uma parte da palavra."
          />
        ) : (
          <NothingPublished icon="book-alphabet" title="Nenhum termo publicado" load={load} />
        )
      }
    />
  );
}
