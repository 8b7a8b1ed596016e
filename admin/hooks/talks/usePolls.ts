import { editorPollSchema, themeSchema } from '@prumo/domain/dtos/pollPlan';
import { useIsFocused } from '@react-navigation/native';
import { z } from 'zod';
import { useServerData } from '../useServerData';

const LIVE_RESULTS_MS = 3000;

const pollsSchema = z.array(editorPollSchema);
const themesSchema = z.array(themeSchema);

/** Every poll, latest first, with counts that stay live while the page is in view. */
export const usePolls = () =>
  useServerData('/polls', pollsSchema, useIsFocused() ? LIVE_RESULTS_MS : undefined);

export const useThemes = () => useServerData('/themes', themesSchema);
