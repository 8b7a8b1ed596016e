import { indicatorSchema } from '@prumo/domain/models/fieldwork';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { z } from 'zod';
import { IndicatorCard } from '../../components/cards/fieldwork/IndicatorCard';
import { type MenuRow, MenuRows } from '../../components/lists/MenuRows';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useServerData } from '../../hooks/useServerData';
import { serverSource } from '../../services/serverCache';

const INDICATORS = serverSource('/indicators', z.array(indicatorSchema));

const FULL_DATA: MenuRow = {
  url: 'https://smartlabbr.org/sst',
  icon: 'web',
  title: 'Observatório SmartLab',
  caption: 'Os dados completos, no navegador',
};

export function ObservatoryScreen() {
  const indicators = useServerData(INDICATORS);
  return (
    <ListPage
      header={
        <>
          <PageTitle
            title="Observatório"
            subtitle="Os acidentes de trabalho no Brasil, em números."
          />
          <MenuRows rows={[FULL_DATA]} />
        </>
      }
      load={indicators}
      items={indicators.data}
      keyOf={({ id }) => id}
      groupOf={({ group }) => group}
      renderItem={(indicator) => <IndicatorCard indicator={indicator} />}
      empty={
        <NothingPublished
          icon="chart-box-outline"
          title="Nenhum indicador publicado"
          load={indicators}
        />
      }
    />
  );
}
