import {
  CA_EXPORT_MAX_BYTES,
  CA_EXPORT_TOO_LARGE,
  caImportReportSchema,
} from '@prumo/domain/dtos/caBase';
import { Button } from '@prumo/ui/fields/Button';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { AppText } from '@prumo/ui/theme/AppText';
import { CaImportOutcome } from '../../components/cards/ca/CaImportOutcome';
import { FilePicker } from '../../components/forms/FilePicker';
import { ActionBar } from '../../components/layouts/ActionBar';
import type { PageProps } from '../../hooks/useAdminNavigation';
import { useUpload } from '../../hooks/useUpload';

const LIMIT = { maxBytes: CA_EXPORT_MAX_BYTES, whenLarger: CA_EXPORT_TOO_LARGE };

export function CaImportPage({ navigation }: PageProps<'CaImport'>) {
  const { file, choose, send, busy, failure, upload } = useUpload(
    '/ca-imports',
    caImportReportSchema,
    LIMIT,
  );
  if (upload) {
    const done = (
      <Button icon="check" label="Concluir" onPress={() => navigation.popTo('CaRecords')} />
    );
    return (
      <Page>
        <PageTitle title="Base importada" subtitle="O app já consulta estes CAs." trailing={done} />
        <CaImportOutcome report={upload} />
      </Page>
    );
  }
  return (
    <>
      <Page>
        <PageTitle title="Importar CAs" subtitle="O arquivo substitui a base inteira." />
        <AppText variant="reading">
          Envie a exportação do CAEPI como o Ministério do Trabalho a publica, compactada ou não:
          tgg_export_caepi ou RelatorioCA. As consultas continuam durante a importação, e um arquivo
          recusado não altera nada.
        </AppText>
        <FilePicker label="Escolher o arquivo" file={file} disabled={busy} onChange={choose} />
      </Page>
      <ActionBar
        problem={failure?.message}
        action={{
          label: busy ? 'Enviando e importando…' : 'Importar',
          busy,
          disabled: !file,
          onPress: send,
        }}
      />
    </>
  );
}
