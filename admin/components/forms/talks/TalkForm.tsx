import type { EditorTalk } from '@prumo/domain/dtos/talkBooking';
import { monthLabel } from '@prumo/domain/rules/dates';
import { whyThemeWon } from '@prumo/domain/rules/talkWording';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { FormNumber, FormText } from '@prumo/ui/fields/formFields';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { useTalkForm } from '../../../hooks/talks/useTalkForm';
import { FormPage } from '../../layouts/FormPage';
import { FormInstant } from '../FormInstant';

const LINK_FIELD = {
  nullable: true,
  inputMode: 'url',
  autoCapitalize: 'none',
  placeholder: 'https://',
} as const;

interface TalkFormProps {
  month: string;
  talk?: EditorTalk;
}

export function TalkForm({ month, talk }: TalkFormProps) {
  const { form, save } = useTalkForm(month, talk);
  const { control } = form;
  return (
    <FormPage
      title={`Palestra de ${monthLabel(month)}`}
      subtitle="Salve o que já souber e complete depois. O app mostra cada alteração assim que ela é salva."
      form={form}
      save={save}
      savedMessage="Palestra salva."
    >
      {talk && talk.decidedBy !== 'editor' ? (
        <RowCard
          icon="trophy-outline"
          tone="success"
          title={talk.theme}
          caption={whyThemeWon(talk)}
        >
          <DetailLine
            icon="lock-outline"
            text="Um tema escolhido por votação não pode ser trocado."
          />
        </RowCard>
      ) : (
        <FormText
          control={control}
          name="theme"
          label="Tema"
          hint="As enquetes não definiram um tema para este mês. O app dirá “escolha da equipe”."
        />
      )}
      <Fieldset legend="Quem">
        <FormText control={control} name="speaker" label="Palestrante" />
        <FormText
          control={control}
          name="credentials"
          label="Credenciais"
          hint="Formação, cargo ou registro profissional."
        />
      </Fieldset>
      <Fieldset legend="Quando">
        <FormInstant control={control} name="startsAt" label="Data" />
        <FormNumber
          control={control}
          name="durationMinutes"
          label="Duração em minutos"
          hint="Durante esse tempo, o app mostra a palestra como “Ao vivo”."
        />
      </Fieldset>
      <Fieldset legend="Onde assistir">
        <FormText {...LINK_FIELD} control={control} name="streamUrl" label="Link da transmissão" />
        <FormText
          {...LINK_FIELD}
          control={control}
          name="recordingUrl"
          label="Link da gravação"
          hint="Substitui o link da transmissão quando a palestra termina."
        />
      </Fieldset>
    </FormPage>
  );
}
