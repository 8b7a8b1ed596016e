import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip, type StatusChipProps } from '@prumo/ui/cards/StatusChip';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import type { IconName } from '@prumo/ui/theme/Icon';
import { useIsWide } from '../../../hooks/useIsWide';
import type { SavedRecord, Timing } from '../../../resources/describeResource';

const CHIPS: Record<Timing | 'draft' | 'published', StatusChipProps> = {
  draft: { label: 'Rascunho', icon: 'pencil-outline', tone: 'warning' },
  published: { label: 'Publicado', icon: 'check-circle-outline', tone: 'success' },
  scheduled: { label: 'Agendado', icon: 'clock-outline', tone: 'primary' },
  expired: { label: 'Expirado', icon: 'eye-off-outline', tone: 'muted' },
};

interface RecordCardProps {
  record: SavedRecord;
  icon: IconName;
  onPress: () => void;
}

export function RecordCard({ record, icon, onPress }: RecordCardProps) {
  const { title, caption, published, timing = 'published' } = record;
  const wide = useIsWide();
  const chip = (
    <Stack>
      <StatusChip {...CHIPS[published ? timing : 'draft']} />
    </Stack>
  );
  return (
    <RowCard icon={icon} title={title} trailing={wide ? chip : undefined} onPress={onPress}>
      <AppText color="muted" numberOfLines={1}>
        {caption}
      </AppText>
      {!wide && chip}
    </RowCard>
  );
}
