import type { IconName } from '@prumo/ui/theme/Icon';
import type { Routes } from '../../hooks/useAdminNavigation';
import { books } from '../../resources/books';
import { courses } from '../../resources/courses';
import { dailyTalks } from '../../resources/dailyTalks';
import type { Resource } from '../../resources/describeResource';
import { holidays } from '../../resources/holidays';
import { indicators } from '../../resources/indicators';
import { news } from '../../resources/news';
import { questions } from '../../resources/questions';
import { terms } from '../../resources/terms';
import { tips } from '../../resources/tips';
import { vacancies } from '../../resources/vacancies';

/** A part of the admin, and the page that opens it. */
export interface Area {
  label: string;
  icon: IconName;
  page: { name: keyof Routes; params?: Routes['Records'] };
}

const area = (label: string, icon: IconName, name: keyof Routes): Area => ({
  label,
  icon,
  page: { name },
});

const records = ({ title, icon, name }: Resource): Area => ({
  label: title,
  icon,
  page: { name: 'Records', params: { resource: name } },
});

export const AREAS = {
  home: area('Início', 'home-outline', 'Home'),
  password: area('Alterar senha', 'lock-outline', 'Password'),
  polls: area('Enquetes', 'poll', 'Polls'),
  talks: area('Palestras', 'presentation', 'Talks'),
  nrs: area('NRs', 'book-open-page-variant-outline', 'Nrs'),
  checklists: area('Checklists', 'format-list-checks', 'Checklists'),
  'daily-talks': records(dailyTalks),
  ca: area('Base de CAs', 'hard-hat', 'CaRecords'),
};

export const MENU: { title?: string; areas: Area[] }[] = [
  { areas: [AREAS.home, AREAS.polls, AREAS.talks, AREAS.nrs, AREAS.checklists] },
  {
    title: 'Estudo',
    areas: [records(questions), records(courses), records(terms), records(tips), records(books)],
  },
  {
    title: 'Campo',
    areas: [
      AREAS['daily-talks'],
      AREAS.ca,
      records(news),
      records(vacancies),
      records(indicators),
      records(holidays),
    ],
  },
];

const ALL_AREAS = [AREAS.password, ...MENU.flatMap(({ areas }) => areas)];

/** The list that each form is opened from. */
const LISTS: Record<string, keyof Routes> = {
  Poll: 'Polls',
  Talk: 'Talks',
  Nr: 'Nrs',
  NrImport: 'Nrs',
  Checklist: 'Checklists',
  Record: 'Records',
  CsvImport: 'Records',
  CaImport: 'CaRecords',
};

export interface OpenPage {
  name: string;
  params?: object;
}

export function areaOf({ name, params }: OpenPage) {
  const resource = params && 'resource' in params ? params.resource : undefined;
  if (name === 'CsvImport' && resource === 'checklist-items') return AREAS.checklists;
  const list = LISTS[name] ?? name;
  return ALL_AREAS.find(({ page }) => page.name === list && page.params?.resource === resource);
}
