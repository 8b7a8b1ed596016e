import { bookSchema } from '@prumo/domain/models/study';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const storedBookSchema = bookSchema.extend({ localPath: z.string(), bytes: z.number() });

type StoredBook = z.infer<typeof storedBookSchema>;

export const booksStateSchema = z.record(z.string(), storedBookSchema);

/** The downloaded books, each with its record, so that it outlasts its place in the catalogue. */
export const booksSlice = createSlice({
  name: 'books',
  initialState: {} as Record<string, StoredBook>,
  reducers: {
    bookStored(books, { payload }: PayloadAction<StoredBook>) {
      books[payload.id] = payload;
    },
    bookRemoved(books, { payload: id }: PayloadAction<string>) {
      delete books[id];
    },
  },
});

export const { bookStored, bookRemoved } = booksSlice.actions;
