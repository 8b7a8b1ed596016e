import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const deliveriesStateSchema = z.object({});

export const deliveriesSlice = createSlice({ name: 'deliveries', initialState: {}, reducers: {} });
