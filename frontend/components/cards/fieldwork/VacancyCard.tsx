import type { Vacancy } from '@prumo/domain/models/fieldwork';
import { formatDay } from '@prumo/domain/rules/dates';
import { Card } from '@prumo/ui/cards/Card';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { Button } from '@prumo/ui/fields/Button';
import { AppText } from '@prumo/ui/theme/AppText';
import { useOutsideApps } from '../../../hooks/useOutsideApps';

interface VacancyCardProps {
  vacancy: Vacancy;
}

export function VacancyCard({ vacancy }: VacancyCardProps) {
  const { role, city, state, summary, postedAt, applyUrl } = vacancy;
  const { openLink } = useOutsideApps();
  return (
    <Card>
      <AppText variant="title">{role}</AppText>
      <DetailLine icon="map-marker-outline" text={`${city}/${state}`} />
      <DetailLine icon="calendar-outline" text={`Publicada em ${formatDay(postedAt)}`} />
      <AppText>{summary}</AppText>
      <Button
        variant="outlined"
        icon="open-in-new"
        label="Candidatar-se"
        spokenLabel={`Candidatar-se: ${role}`}
        onPress={() => openLink(applyUrl)}
      />
    </Card>
  );
}
