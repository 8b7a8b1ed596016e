import { checklistSummarySchema } from '@prumo/domain/models/checklist';
import { formatDay } from '@prumo/domain/rules/dates';
import { countOf } from '@prumo/domain/rules/text';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Button } from '@prumo/ui/fields/Button';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { z } from 'zod';
import { NEW_RECORD, type PageProps } from '../../hooks/useAdminNavigation';
import { useServerData } from '../../hooks/useServerData';

const listSchema = z.array(checklistSummarySchema);

export function ChecklistsPage({ navigation }: PageProps<'Checklists'>) {
  const checklists = useServerData('/checklists', listSchema);
  const open = (id: string) => navigation.navigate('Checklist', { id });
  return (
    <ListPage
      load={checklists}
      header={
        <PageTitle
          title="Checklists"
          subtitle="As perguntas que o técnico responde em uma auditoria."
          trailing={
            <Button
              variant="outlined"
              icon="file-upload-outline"
              label="Importar CSV"
              onPress={() => navigation.navigate('CsvImport', { resource: 'checklist-items' })}
            />
          }
        />
      }
      items={checklists.data}
      keyOf={({ id }) => id}
      renderItem={({ id, nrId, title, version, itemCount, publishedOn, nrChangedOn }) => (
        <RowCard
          icon="format-list-checks"
          title={`${nrId} · ${title}`}
          caption={`${countOf(itemCount, 'item', 'itens')} · versão ${version}, de ${formatDay(publishedOn)}`}
          onPress={() => open(id)}
        >
          {nrChangedOn ? (
            <StatusChip
              tone="warning"
              icon="alert-outline"
              label={`Revisar: a NR mudou em ${formatDay(nrChangedOn)}`}
            />
          ) : null}
        </RowCard>
      )}
      empty={
        <EmptyState
          icon="format-list-checks"
          title="Nenhum checklist"
          message="Crie o primeiro ou importe os itens de uma planilha."
        />
      }
      add={{ label: 'Novo checklist', onPress: () => open(NEW_RECORD) }}
    />
  );
}
