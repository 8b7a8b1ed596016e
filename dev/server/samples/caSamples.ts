import type { Context } from '@prumo/backend/services/context';

export const addCaSamples: (context: Context) => Promise<void> = async () => {};
