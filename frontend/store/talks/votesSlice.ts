import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const votesStateSchema = z.object({});

export const votesSlice = createSlice({ name: 'votes', initialState: {}, reducers: {} });
