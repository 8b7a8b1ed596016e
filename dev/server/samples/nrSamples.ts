import type { Context } from '@prumo/backend/services/context';

export const addNrSamples: (context: Context) => Promise<void> = async () => {};
