import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { StorageUseCard } from '../../components/cards/StorageUseCard';
import { DownloadAllNrs } from '../../components/forms/nrs/DownloadAllNrs';
import { NrAlertsSwitch } from '../../components/forms/nrs/NrAlertsSwitch';
import { RestorePurchasesButton } from '../../components/forms/study/RestorePurchasesButton';
import { type MenuRow, MenuRows } from '../../components/lists/MenuRows';

const ABOUT: MenuRow = {
  screen: 'Privacy',
  icon: 'shield-lock-outline',
  title: 'Sobre e privacidade',
  caption: 'O que sai do aparelho',
};

export function SettingsScreen() {
  return (
    <Page>
      <PageTitle title="Configurações" subtitle="Prepare o Prumo para o seu dia de trabalho." />
      <NrAlertsSwitch />
      <DownloadAllNrs />
      <StorageUseCard />
      <RestorePurchasesButton />
      <MenuRows rows={[ABOUT]} />
    </Page>
  );
}
