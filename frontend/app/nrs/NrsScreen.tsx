import { searchNrs } from '@prumo/domain/rules/nrSearch';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useState } from 'react';
import { NrCard } from '../../components/cards/nrs/NrCard';
import { OfflineNotice } from '../../components/cards/nrs/OfflineNotice';
import { DownloadAllNrs } from '../../components/forms/nrs/DownloadAllNrs';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useNrListLoad } from '../../hooks/nrs/useNrListLoad';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';

export function NrsScreen() {
  const navigation = useAppNavigation();
  const load = useNrListLoad();
  const entries = useAppSelector(({ nrs }) => nrs.entries);
  const [search, setSearch] = useState('');
  const published = entries.length > 0;
  return (
    <ListPage
      load={load}
      header={
        <>
          <PageTitle title="NRs" subtitle="As Normas Regulamentadoras, sempre à mão." />
          <OfflineNotice />
          {published && <SearchBar label="Número ou título" value={search} onChange={setSearch} />}
          {published && !search && <DownloadAllNrs />}
        </>
      }
      items={searchNrs(entries, search)}
      keyOf={({ id }) => id}
      renderItem={(entry) => (
        <NrCard entry={entry} onPress={() => navigation.navigate('NrReader', { nrId: entry.id })} />
      )}
      empty={
        published ? (
          <EmptyState
            icon="magnify"
            title="Nenhuma NR encontrada"
            message="Busque pelo número, como 35, ou por uma palavra do título, como altura."
          />
        ) : (
          <NothingPublished icon="book-open-outline" title="Nenhuma NR publicada" load={load} />
        )
      }
    />
  );
}
