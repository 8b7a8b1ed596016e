import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

// Any text: stores spell ISO 8601 in several ways, and a refused one would end Premium at launch.
export const premiumStateSchema = z.object({ premiumUntil: z.string().nullable() });

const initialState: z.infer<typeof premiumStateSchema> = { premiumUntil: null };

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    receiptsRead(premium, { payload }: PayloadAction<string | null>) {
      premium.premiumUntil = payload;
    },
  },
});

export const { receiptsRead } = premiumSlice.actions;
