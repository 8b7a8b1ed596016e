import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const attemptsStateSchema = z.object({});

export const attemptsSlice = createSlice({ name: 'attempts', initialState: {}, reducers: {} });
