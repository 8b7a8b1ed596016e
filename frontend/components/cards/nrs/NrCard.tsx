import type { NrEntry } from '@prumo/domain/models/nr';
import { formatDay } from '@prumo/domain/rules/dates';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../hooks/useAppStore';
import { hasCurrentText } from '../../../store/nrs/nrsSlice';

const DISC = 56;

interface NrCardProps {
  entry: NrEntry;
  onPress: () => void;
}

export function NrCard({
  entry: { id, title, updatedAt, revoked, official },
  onPress,
}: NrCardProps) {
  const colors = useColors();
  const changed = useAppSelector(({ nrs }) => id in nrs.changed);
  const downloaded = useAppSelector(({ nrs }) => hasCurrentText(nrs, id));
  const tone = revoked ? 'muted' : 'primary';
  const disc = (
    <View style={[styles.disc, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppText variant="label" color={tone} maxFontSizeMultiplier={1.2}>
        {id}
      </AppText>
    </View>
  );
  return (
    <RowCard
      icon={disc}
      title={title}
      caption={`Atualizada em ${formatDay(updatedAt)}`}
      onPress={onPress}
    >
      {(changed || revoked || !official || downloaded) && (
        <Row wrap gap="xs">
          {changed && <StatusChip icon="bell-ring-outline" tone="warning" label="Alterada" />}
          {revoked && <StatusChip icon="cancel" tone="error" label="Revogada" />}
          {!official && <StatusChip icon="text-short" tone="muted" label="Resumo" />}
          {downloaded && <StatusChip icon="check" tone="success" label="Baixada" />}
        </Row>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    borderRadius: DISC / 2,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
