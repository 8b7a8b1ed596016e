import {
  bookSchema,
  courseSchema,
  questionSchema,
  termSchema,
  tipSchema,
} from '@prumo/domain/models/study';
import { z } from 'zod';
import { serverSource } from '../serverCache';

export const QUESTIONS = serverSource('/quiz', z.array(questionSchema));
export const COURSES = serverSource('/courses', z.array(courseSchema));

// The server sends these from A to Z, whatever the accents and case, and tips by topic first.
export const TERMS = serverSource('/terms', z.array(termSchema));
export const TIPS = serverSource('/tips', z.array(tipSchema));
export const BOOKS = serverSource('/books', z.array(bookSchema));
