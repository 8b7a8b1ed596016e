import { monthName } from '@prumo/domain/rules/dates';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface RaceLinkCardProps {
  month: string;
}

export function RaceLinkCard({ month }: RaceLinkCardProps) {
  const { navigate } = useAppNavigation();
  return (
    <RowCard
      icon="flag-checkered"
      title={`Corrida de ${monthName(month)}`}
      caption="Placar, semanas e regras"
      onPress={() => navigate('Race', { month }, { pop: true })}
    />
  );
}
