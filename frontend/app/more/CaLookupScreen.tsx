import { Button } from '@prumo/ui/fields/Button';
import { FormText } from '@prumo/ui/fields/formFields';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { CaResult } from '../../components/cards/fieldwork/CaResult';
import { type MenuRow, MenuRows } from '../../components/lists/MenuRows';
import { useCaLookup } from '../../hooks/fieldwork/useCaLookup';

const OFFICIAL_LOOKUP: MenuRow = {
  url: 'https://caepi.trabalho.gov.br/internet/ConsultaCAInternet.aspx',
  icon: 'bank-outline',
  title: 'Consulta oficial',
  caption: 'No site do Ministério do Trabalho',
};

export function CaLookupScreen() {
  const { control, submit, lookup } = useCaLookup();
  return (
    <Page>
      <PageTitle title="Consulta de CA" subtitle="Confira o certificado de aprovação de um EPI." />
      <FormText
        control={control}
        name="number"
        label="Número do CA"
        hint="Fica gravado no EPI ou na etiqueta."
        inputMode="numeric"
        enterKeyHint="search"
        // The number pad of iOS has no such key, and its stand-in would read "Search".
        inputAccessoryViewButtonLabel="Consultar"
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
      <Button icon="magnify" label="Consultar" busy={lookup?.waiting} onPress={submit} />
      {lookup && <CaResult lookup={lookup} />}
      <MenuRows rows={[OFFICIAL_LOOKUP]} />
    </Page>
  );
}
