import { CA_DATA_FRESH_DAYS, caStatusOn, isCaDataOld } from '@prumo/domain/rules/ca';
import { brasiliaDayOf, formatLocalDay } from '@prumo/domain/rules/dates';
import { CaDetails } from '@prumo/ui/cards/CaDetails';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { Notice } from '@prumo/ui/feedback/Notice';
import { useAnnouncement } from '@prumo/ui/feedback/useAnnouncement';
import { Stack } from '@prumo/ui/layouts/Stack';
import type { IconName } from '@prumo/ui/theme/Icon';
import type { CaLookup } from '../../../hooks/fieldwork/useCaLookup';
import { useNow } from '../../../hooks/useNow';
import type { CaProblem } from '../../../services/fieldwork/caLookup';

const PROBLEMS: Record<CaProblem, { icon: IconName; title: string; caption: string }> = {
  missing: {
    icon: 'magnify-close',
    title: 'CA não encontrado',
    caption: 'Confira o número no EPI. Um CA recém-emitido pode estar só na consulta oficial.',
  },
  unavailable: {
    icon: 'database-off-outline',
    title: 'Base de CAs indisponível',
    caption: 'Não foi possível verificar este CA. Tente mais tarde ou use a consulta oficial.',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'Sem conexão',
    caption: 'Conecte-se à internet e consulte de novo.',
  },
};

interface CaResultProps {
  lookup: CaLookup;
}

export function CaResult({ lookup: { ca, savedAt, problem } }: CaResultProps) {
  const today = brasiliaDayOf(useNow());
  const trouble = problem && PROBLEMS[problem];
  useAnnouncement(ca ? undefined : trouble?.title);
  if (!ca) {
    return (
      trouble && (
        <Stack accessible role="alert">
          <RowCard tone="warning" {...trouble} />
        </Stack>
      )
    );
  }
  return (
    <CaDetails ca={{ ...ca, status: caStatusOn(today, ca) }}>
      {savedAt !== undefined && (
        <Notice
          tone="muted"
          icon={trouble?.icon ?? 'history'}
          message={`${trouble?.title ?? 'Atualizando'}. Resultado salvo em ${formatLocalDay(savedAt)}.`}
        />
      )}
      {isCaDataOld(ca.dataDate, today) && (
        <Notice
          tone="warning"
          message={`Os dados têm mais de ${CA_DATA_FRESH_DAYS} dias. Confirme na consulta oficial.`}
        />
      )}
    </CaDetails>
  );
}
