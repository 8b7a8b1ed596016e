import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const nrsStateSchema = z.object({});

export const nrsSlice = createSlice({ name: 'nrs', initialState: {}, reducers: {} });
