import { NR_PDF_MAX_BYTES, NR_PDF_TOO_LARGE, nrUploadSchema } from '@prumo/domain/dtos/nrEditing';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button, ButtonRow } from '@prumo/ui/fields/Button';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { AppText } from '@prumo/ui/theme/AppText';
import { FilePicker } from '../../components/forms/FilePicker';
import { UploadedNrForm } from '../../components/forms/nrs/UploadedNrForm';
import type { PageProps } from '../../hooks/useAdminNavigation';
import { useUpload } from '../../hooks/useUpload';

const LIMIT = { maxBytes: NR_PDF_MAX_BYTES, whenLarger: NR_PDF_TOO_LARGE };

export function NrImportPage({ navigation }: PageProps<'NrImport'>) {
  const { file, choose, send, busy, failure, upload } = useUpload(
    '/nr-uploads',
    nrUploadSchema,
    LIMIT,
  );
  if (upload && !upload.unchanged) return <UploadedNrForm upload={upload} />;
  return (
    <Page>
      <PageTitle title="Importar NR" subtitle="Nada chega ao app antes de você conferir." />
      <AppText variant="reading">
        Envie o PDF como o Ministério do Trabalho o publica, com até 30 MB e 1.000 páginas. O Prumo
        lê o número da NR no próprio documento e compara o texto, item por item, com o último que
        foi importado.
      </AppText>
      <FilePicker
        label="Escolher o PDF"
        types={['application/pdf']}
        file={file}
        disabled={busy}
        onChange={choose}
      />
      {failure && <Notice tone="error" message={failure.message} />}
      {upload && (
        <Notice
          tone="success"
          message={`A ${upload.nrId} já tem as palavras deste arquivo. Não há o que publicar.`}
        />
      )}
      <ButtonRow>
        <Button variant="outlined" label="Cancelar" onPress={navigation.goBack} />
        <Button
          icon="text-search"
          label={busy ? 'Lendo o PDF…' : 'Ler o PDF'}
          busy={busy}
          disabled={!file}
          onPress={send}
        />
      </ButtonRow>
    </Page>
  );
}
