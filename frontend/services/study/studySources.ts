import {
  bookSchema,
  courseSchema,
  questionSchema,
  termSchema,
  tipSchema,
} from '@prumo/domain/models/study';
import { z } from 'zod';
import { serverSource } from '../serverCache';

/** Compiled on first use, a schema checks thousands of records several times faster. */
const compiledList = <Item extends z.ZodType>(item: Item) => z.lazy(() => z.compile(z.array(item)));

export const QUESTIONS = serverSource('/quiz', compiledList(questionSchema));
export const COURSES = serverSource('/courses', compiledList(courseSchema));

// The server sends these from A to Z, whatever the accents and case, and tips by topic first.
export const TERMS = serverSource('/terms', compiledList(termSchema));
export const TIPS = serverSource('/tips', compiledList(tipSchema));
export const BOOKS = serverSource('/books', compiledList(bookSchema));
