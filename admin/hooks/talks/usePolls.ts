import { editorPollSchema, themeSchema } from '@prumo/domain/dtos/pollPlan';
import { useIsFocused } from '@react-navigation/native';
import { z } from 'zod';
import { useServerData } from '../useServerData';

const LIVE_RESULTS_MS = 3000;

const pollsSchema = z.array(editorPollSchema);
const themesSchema = z.array(themeSchema);

/** Every poll or the last two up to a week, latest first, live while the page is in view. */
export function usePolls(upTo?: string) {
  const interval = useIsFocused() ? LIVE_RESULTS_MS : undefined;
  return useServerData(upTo ? `/polls?upTo=${upTo}` : '/polls', pollsSchema, interval);
}

export const useThemes = () => useServerData('/themes', themesSchema);
