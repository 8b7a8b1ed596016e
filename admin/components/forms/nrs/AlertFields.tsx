import type { NrDraft, NrEdit } from '@prumo/domain/dtos/nrEditing';
import { formatDay } from '@prumo/domain/rules/dates';
import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { FormText } from '@prumo/ui/fields/formFields';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

const KINDS = [
  { kind: 'change', title: 'Alteração', caption: 'A norma mudou. O app avisa os usuários.' },
  { kind: 'correction', title: 'Correção', caption: 'O app atualiza o texto sem avisar.' },
] as const;

interface AlertFieldsProps {
  control: Control<NrEdit>;
  draft: NrDraft;
}

export function AlertFields({ control, draft: { alerts, effectiveOn } }: AlertFieldsProps) {
  const { field } = useController({ control, name: 'kind', rules: { deps: 'summary' } });
  if (alerts === 'never') {
    const text = 'É o primeiro texto oficial desta NR, por isso entra no app sem alerta.';
    return <DetailLine icon="bell-off-outline" text={text} />;
  }
  return (
    <>
      {alerts === 'always' && effectiveOn ? (
        <DetailLine
          icon="calendar-clock"
          text={`Este texto entra no app sozinho em ${formatDay(effectiveOn)}, à 0h de Brasília, com este alerta.`}
        />
      ) : (
        <Row wrap role="radiogroup" aria-label="Tipo de publicação">
          {KINDS.map(({ kind, ...wording }) => (
            <Stack key={kind} grow style={styles.choice}>
              <ChoiceCard
                {...wording}
                selected={field.value === kind}
                onPress={() => field.onChange(kind)}
              />
            </Stack>
          ))}
        </Row>
      )}
      {field.value === 'change' && (
        <FormText control={control} name="summary" label="Resumo do alerta" lines={5} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choice: { minWidth: 300 } });
