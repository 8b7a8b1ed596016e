import { formatDay } from '@prumo/domain/rules/dates';
import { countOf } from '@prumo/domain/rules/text';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useAppSelector } from '../../hooks/useAppStore';

export function DeliveriesScreen() {
  return (
    <ListPage
      header={
        <PageTitle title="DDS ministrados" subtitle="Seus registros, guardados neste aparelho." />
      }
      items={useAppSelector((state) => state.deliveries)}
      keyOf={({ id }) => id}
      renderItem={({ title, date, headcount }) => (
        <RowCard
          icon="account-group-outline"
          title={title}
          caption={`${formatDay(date)} · ${countOf(headcount, 'participante', 'participantes')}`}
        />
      )}
    />
  );
}
