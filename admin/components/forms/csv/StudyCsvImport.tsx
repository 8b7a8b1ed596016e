import { DEFAULT_TOPIC_SCHEMAS, type StudyCsvResource } from '@prumo/domain/dtos/csvImport';
import { countOf } from '@prumo/domain/rules/text';
import { useToast } from '@prumo/ui/feedback/Toast';
import { TextField } from '@prumo/ui/fields/TextField';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { useState } from 'react';
import { useCsvImport } from '../../../hooks/csv/useCsvImport';
import { useAdminNavigation } from '../../../hooks/useAdminNavigation';
import { CsvImportFrame } from './CsvImportFrame';
import { EitherChoice } from './EitherChoice';

const NOUNS: Record<StudyCsvResource, [one: string, many: string]> = {
  questions: ['questão', 'questões'],
  tips: ['dica', 'dicas'],
  terms: ['termo', 'termos'],
};

interface StudyCsvImportProps {
  resource: StudyCsvResource;
}

export function StudyCsvImport({ resource }: StudyCsvImportProps) {
  const navigation = useAdminNavigation();
  const toast = useToast();
  const csv = useCsvImport(resource);
  const [defaultTopic, setDefaultTopic] = useState('');
  const [publish, setPublish] = useState(false);
  const [submitted, setSubmitted] = useState(false);

  const [one, many] = NOUNS[resource];
  const newCount = csv.preview?.counts.new;
  const withoutTopic = csv.preview?.withoutTopic ?? 0;
  const topicSchema = withoutTopic > 0 ? DEFAULT_TOPIC_SCHEMAS[resource] : undefined;
  const topicError = topicSchema?.safeParse(defaultTopic).error?.issues[0]?.message;

  async function submit() {
    setSubmitted(true);
    if (topicError) return;
    await csv.save({ defaultTopic, publish: String(publish) }, ({ added }) => {
      toast(`Importação concluída: ${countOf(added, one, many)}.`, 'success');
      const status = publish ? 'all' : 'draft';
      if (navigation.isFocused()) navigation.popTo('Records', { resource, status });
    });
  }

  const verb = publish ? 'Publicar' : 'Importar';
  return (
    <CsvImportFrame
      title={`Importar ${many}`}
      csv={csv}
      saveLabel={newCount ? `${verb} ${countOf(newCount, one, many)}` : undefined}
      fieldProblem={submitted && topicError ? 'Confira o tema padrão.' : undefined}
      onSave={submit}
    >
      {newCount ? (
        <Fieldset legend="2. Como salvar">
          {withoutTopic > 0 && (
            <TextField
              label="Tema padrão"
              hint={`Vale para ${countOf(withoutTopic, one, many)} sem tema no arquivo.`}
              value={defaultTopic}
              error={submitted ? topicError : undefined}
              onChange={setDefaultTopic}
            />
          )}
          <EitherChoice
            label="Situação"
            off={{ title: 'Salvar como rascunhos', caption: 'Você revisa e publica depois.' }}
            on={{ title: 'Publicar agora', caption: 'O conteúdo aparece no app em instantes.' }}
            value={publish}
            onChange={setPublish}
          />
        </Fieldset>
      ) : null}
    </CsvImportFrame>
  );
}
