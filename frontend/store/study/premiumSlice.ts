import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const premiumStateSchema = z.object({});

export const premiumSlice = createSlice({ name: 'premium', initialState: {}, reducers: {} });
