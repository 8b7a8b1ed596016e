import { books } from './books';
import { courses } from './courses';
import { dailyTalks } from './dailyTalks';
import { holidays } from './holidays';
import { indicators } from './indicators';
import { news } from './news';
import { questions } from './questions';
import { terms } from './terms';
import { tips } from './tips';
import { vacancies } from './vacancies';

const RESOURCES = [
  terms,
  tips,
  books,
  questions,
  courses,
  dailyTalks,
  news,
  vacancies,
  indicators,
  holidays,
];

/** The name comes from the page's address, so it may be of no resource. */
export const findResource = (name: string) => RESOURCES.find((resource) => resource.name === name);
