import { formatDay } from '@prumo/domain/rules/dates';
import { countOf } from '@prumo/domain/rules/text';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';

/** Leads to the delivered talks, once there is one. */
export function DeliveriesCard() {
  const navigation = useAppNavigation();
  const deliveries = useAppSelector((state) => state.deliveries);
  const [latest] = deliveries;
  if (!latest) return null;
  return (
    <RowCard
      icon="account-check-outline"
      tone="success"
      title="DDS ministrados"
      caption={`${countOf(deliveries.length, 'registro', 'registros')} · último em ${formatDay(latest.date)}`}
      onPress={() => navigation.navigate('Deliveries')}
    />
  );
}
