import type { IconName } from '@prumo/ui/theme/Icon';
import type { Routes } from '../../hooks/useAdminNavigation';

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

const records = (label: string, icon: IconName, resource: string): Area => ({
  label,
  icon,
  page: { name: 'Records', params: { resource } },
});

export const AREAS = {
  home: area('Início', 'home-outline', 'Home'),
  password: area('Alterar senha', 'lock-outline', 'Password'),
  polls: area('Enquetes', 'poll', 'Polls'),
  talks: area('Palestras', 'presentation', 'Talks'),
  nrs: area('NRs', 'book-open-page-variant-outline', 'Nrs'),
  checklists: area('Checklists', 'format-list-checks', 'Checklists'),
  'daily-talks': records('DDS', 'bullhorn-outline', 'daily-talks'),
  ca: area('Base de CAs', 'hard-hat', 'CaRecords'),
};

export const MENU: { title?: string; areas: Area[] }[] = [
  { areas: [AREAS.home, AREAS.polls, AREAS.talks, AREAS.nrs, AREAS.checklists] },
  {
    title: 'Estudo',
    areas: [
      records('Questões', 'help-circle-outline', 'questions'),
      records('Cursos', 'school-outline', 'courses'),
      records('Dicionário', 'alphabetical-variant', 'terms'),
      records('Dicas', 'lightbulb-outline', 'tips'),
      records('Livros', 'bookshelf', 'books'),
    ],
  },
  {
    title: 'Campo',
    areas: [
      AREAS['daily-talks'],
      AREAS.ca,
      records('Notícias', 'newspaper-variant-outline', 'news'),
      records('Vagas', 'briefcase-outline', 'vacancies'),
      records('Indicadores', 'chart-box-outline', 'indicators'),
      records('Feriados', 'calendar-outline', 'holidays'),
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
