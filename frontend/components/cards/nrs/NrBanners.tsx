import type { Nr, NrEntry } from '@prumo/domain/models/nr';
import { brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import { ScrollView, StyleSheet } from 'react-native';
import type { DownloadState } from '../../../hooks/nrs/useNrText';
import { useOfflineMessage } from '../../../hooks/nrs/useOfflineMessage';
import { useNow } from '../../../hooks/useNow';
import { useOutsideApps } from '../../../hooks/useOutsideApps';
import { NrBanner } from './NrBanner';

const OUTDATED = {
  running: 'Baixando o texto mais recente…',
  connection: 'Este texto está desatualizado. O novo será baixado quando a conexão permitir.',
  storage: 'Este texto está desatualizado. Libere espaço no aparelho para baixar o novo.',
};

const nextTextMessage = (day: string, today: string) =>
  day > today
    ? `Um novo texto entra em vigor em ${formatDay(day)}.`
    : `Um novo texto entrou em vigor em ${formatDay(day)}. Conecte-se para baixá-lo.`;

const missingMessage = (reference: string, { official }: Nr) =>
  official
    ? `A referência ${reference} não está neste texto. O item pode ter sido renumerado ou excluído.`
    : `A referência ${reference} não está neste resumo. Consulte o texto oficial.`;

export interface NrBannersProps {
  /** The text on screen. */
  nr: Nr;
  /** What the last sync said of the NR, which can be newer. */
  entry?: NrEntry;
  /** Given while a newer text has yet to arrive. */
  download?: DownloadState;
  missingReference?: string;
}

/** All that a reader must know before relying on the text. */
export function NrBanners({ nr, entry = nr, download, missingReference }: NrBannersProps) {
  const { openLink } = useOutsideApps();
  const offline = useOfflineMessage();
  const today = brasiliaDayOf(useNow());
  return (
    <ScrollView tabIndex={0} style={styles.banners}>
      {offline && <NrBanner icon="cloud-off-outline" tone="muted" message={offline} />}
      {download && <NrBanner icon="alert-outline" tone="warning" message={OUTDATED[download]} />}
      {entry.revoked && (
        <NrBanner icon="cancel" tone="error" message="Norma revogada: não está mais em vigor." />
      )}
      {!nr.official && (
        <NrBanner
          icon="information-outline"
          tone="primary"
          message="Resumo. Não é o texto oficial."
          action={{ label: 'Site do Ministério', onPress: () => openLink(entry.pageUrl) }}
        />
      )}
      {missingReference && (
        <NrBanner
          icon="map-marker-question-outline"
          tone="warning"
          message={missingMessage(missingReference, nr)}
        />
      )}
      {entry.nextTextOn && (
        <NrBanner
          icon="calendar-clock-outline"
          tone="warning"
          message={nextTextMessage(entry.nextTextOn, today)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ banners: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' } });
