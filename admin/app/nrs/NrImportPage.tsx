import { NR_PDF_MAX_BYTES, NR_PDF_TOO_LARGE, nrUploadSchema } from '@prumo/domain/dtos/nrEditing';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { AppText } from '@prumo/ui/theme/AppText';
import { FilePicker } from '../../components/forms/FilePicker';
import { UploadedNrForm } from '../../components/forms/nrs/UploadedNrForm';
import { ActionBar } from '../../components/layouts/ActionBar';
import { useUpload } from '../../hooks/useUpload';

const LIMIT = { maxBytes: NR_PDF_MAX_BYTES, whenLarger: NR_PDF_TOO_LARGE };

export function NrImportPage() {
  const { file, choose, send, post, busy, failure, upload } = useUpload(
    '/nr-uploads',
    nrUploadSchema,
    LIMIT,
  );
  if (file && upload && !upload.unchanged) {
    return <UploadedNrForm firstReading={upload} readAgain={() => post(file)} />;
  }
  return (
    <>
      <Page>
        <PageTitle title="Importar NR" subtitle="Nada chega ao app antes de você conferir." />
        <AppText variant="reading">
          Envie o PDF como o Ministério do Trabalho o publica, com até 30 MB e 1.000 páginas. O
          Prumo lê o número da NR no próprio documento e compara o texto, item por item, com o
          último que foi importado.
        </AppText>
        <FilePicker
          label="Escolher o PDF"
          types={['application/pdf']}
          file={file}
          disabled={busy}
          onChange={choose}
        />
        {upload?.unchanged && (
          <Notice
            tone="success"
            message={`A ${upload.nrId} já tem as palavras deste arquivo. Não há o que publicar.`}
          />
        )}
      </Page>
      <ActionBar
        problem={failure?.message}
        action={{
          icon: 'text-search',
          label: busy ? 'Lendo o PDF…' : 'Ler o PDF',
          busy,
          disabled: !file,
          onPress: send,
        }}
      />
    </>
  );
}
