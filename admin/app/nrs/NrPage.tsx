import { type NrStage, nrTextsSchema } from '@prumo/domain/dtos/nrEditing';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useState } from 'react';
import { nameOfText, PublishedNrForm } from '../../components/forms/nrs/PublishedNrForm';
import type { PageProps } from '../../hooks/useAdminNavigation';
import { useServerData } from '../../hooks/useServerData';

export function NrPage({ route }: PageProps<'Nr'>) {
  const { nrId } = route.params;
  const load = useServerData(`/nrs/${encodeURIComponent(nrId)}`, nrTextsSchema);
  const [stage, setStage] = useState<NrStage>();
  // Corrections name parts of the text that the form opened with, so a later read must not replace it.
  const [texts, setTexts] = useState(load.data);
  if (!texts && load.data) setTexts(load.data);

  const draft = texts?.waiting ? stage && texts[stage] : texts?.current;
  if (texts && draft) return <PublishedNrForm draft={draft} changes={texts.changes} />;
  return (
    <Page load={load}>
      <PageTitle title={nrId} subtitle={texts && 'Esta NR tem dois textos. Escolha qual abrir.'} />
      {texts?.waiting &&
        [texts.current, texts.waiting].map((text) => (
          <RowCard
            key={text.stage}
            icon={text.stage === 'current' ? 'cellphone' : 'calendar-clock'}
            title={nameOfText(text)}
            caption={text.portaria}
            onPress={() => setStage(text.stage)}
          />
        ))}
    </Page>
  );
}
