import { type EditorPoll, MAX_THEMES, MIN_THEMES, type Theme } from '@prumo/domain/dtos/pollPlan';
import { formatShortDay, monthLabel } from '@prumo/domain/rules/dates';
import { talkMonthOf } from '@prumo/domain/rules/pollCalendar';
import { deadlineLabel, weekLabel } from '@prumo/domain/rules/pollWording';
import { Card } from '@prumo/ui/cards/Card';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button } from '@prumo/ui/fields/Button';
import { FormText } from '@prumo/ui/fields/formFields';
import type { TextFieldProps } from '@prumo/ui/fields/TextField';
import { useState } from 'react';
import { blankTheme, usePollForm } from '../../../hooks/talks/usePollForm';
import { PollResults } from '../../cards/talks/PollResults';
import { FormPage } from '../../layouts/FormPage';
import { ThemePicker } from '../../modals/talks/ThemePicker';
import { OrderedRows } from '../OrderedRows';

const PLANNING = `Ofereça de ${MIN_THEMES} a ${MAX_THEMES} temas. Num empate, vence o que vem antes na lista. Depois do primeiro voto, só o texto pode ser corrigido.`;
const LOCKED =
  'A enquete já tem votos, então a lista de temas não muda mais. Você pode corrigir a grafia: os votos ficam e nenhuma outra enquete é alterada.';
const OVERTAKEN =
  'O primeiro voto chegou enquanto você editava. Não é mais possível incluir, remover ou reordenar temas.';

interface PollFormProps {
  weekStart: string;
  poll?: EditorPoll;
  /** The poll before this week's, whose themes can be copied. */
  previous?: EditorPoll;
}

export function PollForm({ weekStart, poll, previous }: PollFormProps) {
  const { form, hasVotes, overtaken, isBlank, copyFrom, save, remove } = usePollForm(
    weekStart,
    poll,
  );
  const { control } = form;
  const [pickingFor, setPickingFor] = useState<number>();
  const title = `Enquete de ${weekLabel(weekStart)}`;

  const pickerFor = (index: number): Pick<TextFieldProps, 'hint' | 'action'> => ({
    hint: index === 0 ? 'Digite um tema novo ou use a lupa para repetir um já usado.' : undefined,
    action: {
      icon: 'magnify',
      label: 'Escolher um tema já usado',
      onPress: () => setPickingFor(index),
    },
  });

  function pick(index: number, theme: Theme) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue(`options.${index}.theme`, theme.theme, options);
    form.setValue(`options.${index}.description`, theme.description, options);
    setPickingFor(undefined);
  }

  return (
    <FormPage
      title={title}
      subtitle={`Recebe votos de segunda, ${formatShortDay(weekStart)}, até ${deadlineLabel({ weekStart })}, e conta para a palestra de ${monthLabel(talkMonthOf(weekStart))}.`}
      form={form}
      save={save}
      savedMessage="Enquete salva."
      removal={remove && { subject: title, consequence: 'A semana fica sem enquete.', remove }}
    >
      {poll?.status === 'open' && (
        <Card>
          <PollResults poll={poll} />
        </Card>
      )}
      {overtaken ? (
        <Notice
          tone="warning"
          message={OVERTAKEN}
          action={{ label: 'Desfazer minhas alterações', icon: 'undo', onPress: form.reset }}
        />
      ) : (
        <Notice
          icon={hasVotes ? 'lock-outline' : undefined}
          message={hasVotes ? LOCKED : PLANNING}
        />
      )}
      {previous && isBlank && (
        <Button
          variant="outlined"
          icon="content-copy"
          label={`Copiar os temas da semana de ${weekLabel(previous.weekStart)}`}
          onPress={() => copyFrom(previous)}
        />
      )}
      <OrderedRows
        control={control}
        name="options"
        noun="Tema"
        newRow={blankTheme}
        max={MAX_THEMES}
        locked={hasVotes && !overtaken}
      >
        {(index) => (
          <>
            <FormText
              control={control}
              name={`options.${index}.theme`}
              label="Nome do tema"
              {...(!hasVotes && pickerFor(index))}
            />
            <FormText
              control={control}
              name={`options.${index}.description`}
              label="Descrição em uma linha (opcional)"
            />
          </>
        )}
      </OrderedRows>
      {pickingFor !== undefined && (
        <ThemePicker
          taken={form.getValues('options')}
          onPick={(theme) => pick(pickingFor, theme)}
          onClose={() => setPickingFor(undefined)}
        />
      )}
    </FormPage>
  );
}
