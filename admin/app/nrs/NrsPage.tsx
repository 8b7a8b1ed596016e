import { searchNrs } from '@prumo/domain/rules/nrSearch';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Button } from '@prumo/ui/fields/Button';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useState } from 'react';
import { NrCard } from '../../components/cards/nrs/NrCard';
import { useNrEntries } from '../../hooks/nrs/useNrEntries';
import type { PageProps } from '../../hooks/useAdminNavigation';

export function NrsPage({ navigation }: PageProps<'Nrs'>) {
  const nrs = useNrEntries();
  const [search, setSearch] = useState('');
  return (
    <ListPage
      load={nrs}
      header={
        <>
          <PageTitle
            title="NRs"
            subtitle="Importe o PDF do Ministério, ou abra uma norma para corrigir o texto."
            trailing={
              <Button
                icon="file-upload-outline"
                label="Importar PDF"
                onPress={() => navigation.navigate('NrImport')}
              />
            }
          />
          <SearchBar label="Buscar por número ou título" value={search} onChange={setSearch} />
        </>
      }
      items={nrs.data && searchNrs(nrs.data, search)}
      keyOf={({ id }) => id}
      renderItem={(nr) => (
        <NrCard nr={nr} onPress={() => navigation.navigate('Nr', { nrId: nr.id })} />
      )}
      empty={
        <EmptyState
          icon="magnify"
          title="Nenhuma NR encontrada"
          message="Busque de outro jeito, ou importe o PDF da norma."
        />
      }
    />
  );
}
