import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { type MenuRow, MenuRows } from '../../components/lists/MenuRows';

const GROUPS: Record<string, MenuRow[]> = {
  'Em campo': [
    {
      screen: 'CaLookup',
      icon: 'hard-hat',
      title: 'Consulta de CA',
      caption: 'Confira a validade de um EPI',
    },
    {
      screen: 'DailyTalk',
      icon: 'bullhorn-outline',
      title: 'DDS do dia',
      caption: 'Pronto para ler com a equipe',
    },
    {
      screen: 'EsocialCalculator',
      icon: 'calendar-clock-outline',
      title: 'Calculadora do eSocial',
      caption: 'Prazos dos eventos de SST',
    },
    {
      url: 'https://login.esocial.gov.br/login.aspx',
      icon: 'web',
      title: 'Sistema eSocial',
      caption: 'Abre o portal oficial',
    },
  ],
  'Palestra do mês': [
    { screen: 'Poll', icon: 'poll', title: 'Enquete da semana', caption: 'Vote no próximo tema' },
    {
      screen: 'Race',
      icon: 'flag-checkered',
      title: 'Corrida do mês',
      caption: 'Qual tema está vencendo',
    },
    { screen: 'Talks', icon: 'presentation', title: 'Palestras', caption: 'Agenda e gravações' },
  ],
  Mercado: [
    {
      screen: 'News',
      icon: 'newspaper-variant-outline',
      title: 'Notícias',
      caption: 'O que acontece na área',
    },
    {
      screen: 'Vacancies',
      icon: 'briefcase-outline',
      title: 'Vagas',
      caption: 'Publicadas nos últimos 30 dias',
    },
    {
      screen: 'Observatory',
      icon: 'chart-box-outline',
      title: 'Observatório',
      caption: 'Os acidentes em números',
    },
  ],
  Aplicativo: [
    {
      screen: 'Settings',
      icon: 'cog-outline',
      title: 'Configurações',
      caption: 'Alertas, espaço e privacidade',
    },
  ],
};

export function MoreScreen() {
  return (
    <Page>
      <PageTitle title="Mais" subtitle="Ferramentas de campo, palestras e mercado." />
      {Object.entries(GROUPS).map(([title, rows]) => (
        <Stack key={title}>
          <GroupHeader title={title} />
          <MenuRows rows={rows} />
        </Stack>
      ))}
    </Page>
  );
}
