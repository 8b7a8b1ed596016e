import type { Context } from '@prumo/backend/services/context';

export const addTalkSamples: (context: Context) => Promise<void> = async () => {};
