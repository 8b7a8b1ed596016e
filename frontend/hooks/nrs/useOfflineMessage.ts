import { formatLocalDay } from '@prumo/domain/rules/dates';
import { useAppSelector } from '../useAppStore';

/** The offline banner's words, or null while the server answers or has never done so. */
export const useOfflineMessage = () =>
  useAppSelector(({ nrs: { offline, syncedAt } }) =>
    offline && syncedAt ? `Offline — última sincronização em ${formatLocalDay(syncedAt)}` : null,
  );
