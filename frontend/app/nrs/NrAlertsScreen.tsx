import { formatDay } from '@prumo/domain/rules/dates';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { OfflineNotice } from '../../components/cards/nrs/OfflineNotice';
import { useNrListLoad } from '../../hooks/nrs/useNrListLoad';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { alertOpened, type NrAlert } from '../../store/nrs/nrsSlice';

export function NrAlertsScreen({ navigation }: ScreenProps<'NrAlerts'>) {
  const dispatch = useAppDispatch();
  const load = useNrListLoad();
  const alerts = useAppSelector(({ nrs }) => nrs.alerts);

  function open({ id, nrId }: NrAlert) {
    dispatch(alertOpened(id));
    navigation.navigate('NrReader', { nrId });
  }

  return (
    <ListPage
      load={load}
      header={
        <>
          <PageTitle title="Alertas de NR" subtitle="O que mudou nas normas desde a instalação." />
          <OfflineNotice />
        </>
      }
      items={alerts}
      keyOf={({ id }) => id}
      renderItem={(alert) => (
        <RowCard
          icon={alert.read ? 'bell-check-outline' : 'bell-ring-outline'}
          tone={alert.read ? 'muted' : 'warning'}
          title={`${alert.nrId} · ${formatDay(alert.date)}`}
          caption={alert.summary}
          onPress={() => open(alert)}
        >
          {!alert.read && <StatusChip icon="circle-medium" tone="warning" label="Não lido" />}
        </RowCard>
      )}
      empty={
        <EmptyState
          icon="bell-outline"
          title="Nenhum alerta"
          message="Quando uma NR mudar, o aviso aparece aqui, com os itens alterados."
          action={{
            label: 'Ver as NRs',
            variant: 'outlined',
            onPress: () => navigation.popTo('Tabs', { screen: 'Nrs' }),
          }}
        />
      }
    />
  );
}
