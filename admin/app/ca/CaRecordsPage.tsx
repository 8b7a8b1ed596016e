import { caPageSchema } from '@prumo/domain/dtos/caBase';
import type { CaRecord } from '@prumo/domain/models/ca';
import { CA_STATUS_LOOKS, CaDetails } from '@prumo/ui/cards/CaDetails';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Dialog } from '@prumo/ui/feedback/Dialog';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Button } from '@prumo/ui/fields/Button';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useState } from 'react';
import { CaBaseCard } from '../../components/cards/ca/CaBaseCard';
import { PagedList } from '../../components/lists/PagedList';
import type { PageProps } from '../../hooks/useAdminNavigation';
import { usePagedSearch } from '../../hooks/usePagedSearch';

export function CaRecordsPage({ navigation }: PageProps<'CaRecords'>) {
  const list = usePagedSearch('/ca', caPageSchema);
  const [opened, setOpened] = useState<CaRecord>();
  const importButton = (
    <Button
      icon="file-upload-outline"
      label="Importar base"
      onPress={() => navigation.navigate('CaImport')}
    />
  );
  return (
    <>
      <PagedList
        list={list}
        header={
          <>
            <PageTitle
              title="Base de CAs"
              subtitle="Os certificados de aprovação que o app consulta."
              trailing={importButton}
            />
            <CaBaseCard />
          </>
        }
        searchLabel="Número, equipamento ou fabricante"
        keyOf={({ number }) => number}
        renderItem={(ca) => (
          <RowCard
            icon="hard-hat"
            title={`CA ${ca.number} · ${ca.equipment}`}
            caption={ca.manufacturer}
            trailing={
              <Stack>
                <StatusChip {...CA_STATUS_LOOKS[ca.status]} />
              </Stack>
            }
            onPress={() => setOpened(ca)}
          />
        )}
        empty={
          <EmptyState
            icon="hard-hat"
            title="Nenhum CA ainda"
            message="Use “Importar base”. Até lá, o app avisa que a consulta está indisponível."
          />
        }
      />
      {opened && (
        <Dialog title="Certificado" onClose={() => setOpened(undefined)}>
          <CaDetails ca={opened} />
        </Dialog>
      )}
    </>
  );
}
