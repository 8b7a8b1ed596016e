import type { Context } from '@prumo/backend/services/context';

export const addStudySamples: (context: Context) => Promise<void> = async () => {};
