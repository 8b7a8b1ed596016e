import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const premiumStateSchema = z.object({
  premiumUntil: z.iso.datetime({ offset: true }).nullable(),
});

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
