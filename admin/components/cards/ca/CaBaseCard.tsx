import { caBaseSchema } from '@prumo/domain/dtos/caBase';
import { CA_DATA_FRESH_DAYS, isCaDataOld } from '@prumo/domain/rules/ca';
import { brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import { countOf } from '@prumo/domain/rules/text';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { Notice } from '@prumo/ui/feedback/Notice';
import { AppText } from '@prumo/ui/theme/AppText';
import { useServerData } from '../../../hooks/useServerData';

export function CaBaseCard() {
  const base = useServerData('/ca-base', caBaseSchema).data;
  if (!base) return null;
  const importedOn = brasiliaDayOf(new Date(base.importedAt));
  return (
    <>
      <HeroCard label="Base em uso" title={countOf(base.size, 'CA', 'CAs')}>
        <AppText color="onBrand">
          Dados de {formatDay(base.dataDate)}, importados em {formatDay(importedOn)}
        </AppText>
      </HeroCard>
      {isCaDataOld(base.dataDate, brasiliaDayOf(new Date())) && (
        <Notice
          tone="warning"
          message={`Os dados têm mais de ${CA_DATA_FRESH_DAYS} dias e não mostram suspensões nem cancelamentos recentes. Importe um arquivo mais novo.`}
        />
      )}
    </>
  );
}
