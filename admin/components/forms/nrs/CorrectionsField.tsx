import type { NrDraft, NrEdit } from '@prumo/domain/dtos/nrEditing';
import { type NrPart, splitNrParts } from '@prumo/domain/rules/nrParts';
import { Button, ButtonRow } from '@prumo/ui/fields/Button';
import { FieldMessage } from '@prumo/ui/fields/FieldMessage';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { TextField } from '@prumo/ui/fields/TextField';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { useMemo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { NrPreview } from './NrPreview';
import { PartList } from './PartList';

const TAGS_HINT =
  'Use <p>, <strong>, <em>, <del> (revogado), <sup>, <sub>, <a>, listas e tabelas. Outras marcas saem ao publicar. Mantenha o id: os checklists abrem o item por ele.';

interface CorrectionsFieldProps {
  control: Control<NrEdit>;
  draft: NrDraft;
}

/** The whole text beside the markup of one part, which a click or a search chooses. */
export function CorrectionsField({ control, draft }: CorrectionsFieldProps) {
  const { sourceMarkup, labels } = draft;
  const { field, fieldState } = useController({ control, name: 'corrections' });
  const corrections = field.value;
  const parts = useMemo(() => splitNrParts(sourceMarkup), [sourceMarkup]);
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<NrPart>();

  function correct({ key, markup }: NrPart, typed: string) {
    const { [key]: replaced, ...others } = corrections;
    field.onChange(typed === markup ? others : { ...others, [key]: typed });
  }

  function find(text: string) {
    setSearch(text);
    setOpen(undefined);
  }

  const text = { parts, corrections, onOpen: setOpen };
  return (
    <Row wrap style={styles.columns}>
      <Stack grow style={styles.column}>
        <SearchBar label="Buscar item ou palavra" value={search} onChange={find} />
        {open ? (
          <>
            <TextField
              label={`Marcação de ${labels[open.key]}`}
              hint={TAGS_HINT}
              lines={13}
              value={corrections[open.key] ?? open.markup}
              onChange={(typed) => correct(open, typed)}
            />
            <ButtonRow>
              <Button
                variant="text"
                icon="undo"
                label="Voltar ao original"
                disabled={!(open.key in corrections)}
                onPress={() => correct(open, open.markup)}
              />
              <Button variant="outlined" label="Pronto" onPress={() => find('')} />
            </ButtonRow>
          </>
        ) : (
          <PartList {...text} labels={labels} search={search} />
        )}
        <FieldMessage error={fieldState.error?.message} />
      </Stack>
      <Stack grow style={styles.column}>
        <NrPreview {...text} open={open} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { minWidth: 300 },
});
