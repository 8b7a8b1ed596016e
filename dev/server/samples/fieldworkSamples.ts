import type { Context } from '@prumo/backend/services/context';

export const addFieldworkSamples: (context: Context) => Promise<void> = async () => {};
