import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const booksStateSchema = z.object({});

export const booksSlice = createSlice({ name: 'books', initialState: {}, reducers: {} });
