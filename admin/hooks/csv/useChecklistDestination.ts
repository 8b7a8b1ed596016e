import { checklistSchema, checklistSummarySchema } from '@prumo/domain/models/checklist';
import { useState } from 'react';
import { z } from 'zod';
import { NEW_RECORD } from '../useAdminNavigation';
import { useServerData } from '../useServerData';
import type { CsvOptions } from './useCsvImport';

const targetsSchema = z.array(checklistSummarySchema);
const newChecklistSchema = checklistSchema.pick({ nrId: true, title: true });

/** Where imported items go, and the options that say so to the server. */
export function useChecklistDestination() {
  const targets = useServerData('/checklists', targetsSchema);
  const [choice, setChoice] = useState({ id: NEW_RECORD, nrId: '', title: '', replace: false });
  const target = targets.data?.find(({ id }) => id === choice.id);
  const { data: named, error } = newChecklistSchema.safeParse(choice);
  const options: CsvOptions | undefined = target
    ? { checklistId: target.id, version: String(target.version), replace: String(choice.replace) }
    : named;

  return {
    targets,
    target,
    choice,
    change: (changes: Partial<typeof choice>) => setChoice({ ...choice, ...changes }),
    errors: error && z.flattenError(error).fieldErrors,
    options,
  };
}

export type ChecklistDestination = ReturnType<typeof useChecklistDestination>;
