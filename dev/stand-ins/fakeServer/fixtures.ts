import { UNBOOKED } from '@prumo/domain/dtos/talkBooking';
import type { CaRecord } from '@prumo/domain/models/ca';
import type { Checklist } from '@prumo/domain/models/checklist';
import type { DailyTalk, Holiday, Indicator, News, Vacancy } from '@prumo/domain/models/fieldwork';
import type { Nr } from '@prumo/domain/models/nr';
import type { Poll } from '@prumo/domain/models/poll';
import type { Book, Course, Question, Term, Tip } from '@prumo/domain/models/study';
import type { Talk } from '@prumo/domain/models/talk';
import { brasiliaDayOf, monthOf } from '@prumo/domain/rules/dates';
import { weekAt, weekEndsAt } from '@prumo/domain/rules/pollCalendar';

const now = new Date();
const today = brasiliaDayOf(now);
const idOf = (digit: number) => `00000000-0000-4000-8000-00000000000${digit}`;
const id = idOf(0);
const text = 'Texto de exemplo, sem valor normativo.';
const url = 'https://example.org/';
const topic = 'Exemplos';

export const POLL: Poll = {
  id,
  weekStart: weekAt(now),
  closesAt: weekEndsAt(weekAt(now)).toISOString(),
  status: 'open',
  winnerOptionId: null,
  options: [1, 2].map((votes) => ({
    id: idOf(votes),
    themeId: idOf(votes),
    theme: `Tema de exemplo ${votes}`,
    description: text,
    votes,
  })),
};

const talk: Talk = {
  id,
  month: monthOf(today),
  theme: 'Palestra de exemplo',
  decidedBy: 'editor',
  contenders: [],
  ...UNBOOKED,
  status: 'unscheduled',
  link: null,
};

const nr: Nr = {
  id: 'NR-6',
  number: 6,
  title: 'NR de exemplo',
  version: 1,
  bodyHash: 'sample',
  bodyMarkup: `<h1>NR de exemplo</h1><p>${text}</p>`,
  updatedAt: today,
  revoked: false,
  official: false,
  portaria: '',
  pageUrl: url,
  pdfUrl: null,
  nextTextOn: null,
  changes: [],
};

const checklist: Checklist = {
  id,
  nrId: nr.id,
  version: 1,
  title: 'Checklist de exemplo',
  items: [
    {
      id,
      checklistId: id,
      order: 1,
      section: topic,
      text,
      reference: 'Exemplo',
      infractionCode: null,
      infractionGrade: null,
    },
  ],
};

const question: Question = {
  id,
  board: 'Banca de exemplo',
  exam: 'Prova de exemplo',
  year: now.getFullYear(),
  topic,
  stem: 'Questão de exemplo',
  options: ['Certa', 'Errada', 'Também errada', 'Outra errada'],
  correctIndex: 0,
  explanation: text,
};

const lessons = [{ id, title: 'Aula de exemplo', body: text, videoUrl: null }];
const course: Course = { id, title: 'Curso de exemplo', summary: text, paid: true, lessons };
const term: Term = { id, term: 'Termo de exemplo', definition: text };
const tip: Tip = { id, topic, title: 'Dica de exemplo', body: text };
const book: Book = {
  id,
  title: 'Livro de exemplo',
  authors: '',
  year: null,
  summary: text,
  pdfUrl: url,
  coverUrl: null,
};
const dailyTalk: DailyTalk = {
  id,
  date: today,
  title: 'DDS de exemplo',
  topic,
  minutes: 3,
  body: text,
};
const news: News = {
  id,
  title: 'Notícia de exemplo',
  summary: text,
  url,
  publishedAt: now.toISOString(),
};
const vacancy: Vacancy = {
  id,
  role: 'Vaga de exemplo',
  city: 'Brasília',
  state: 'DF',
  summary: text,
  applyUrl: url,
  postedAt: today,
};
const indicator: Indicator = {
  id,
  group: topic,
  label: 'Indicador de exemplo',
  value: 1234.5,
  unit: '',
  period: topic,
  source: text,
  position: 1,
};
const holiday: Holiday = { date: `${now.getFullYear()}-12-25`, name: 'Natal' };
const ca: CaRecord = {
  number: '900001',
  equipment: 'Equipamento de exemplo',
  manufacturer: 'Fabricante de exemplo',
  validUntil: today,
  status: 'valid',
  approvedFor: text,
  restriction: '',
  reference: '',
  description: '',
  remarks: '',
  dataDate: today,
};

export const LISTS: Record<string, unknown[]> = {
  '/checklists': [checklist],
  '/nrs': [nr],
  '/polls': [POLL],
  '/polls/months': [monthOf(today)],
  '/talks': [talk],
  '/quiz': [question],
  '/courses': [course],
  '/terms': [term],
  '/tips': [tip],
  '/books': [book],
  '/daily-talks': [dailyTalk],
  '/news': [news],
  '/vacancies': [vacancy],
  '/indicators': [indicator],
  '/holidays': [holiday],
};

export const RECORDS: Record<string, unknown> = {
  '/polls/current': POLL,
  [`/nrs/${nr.id}`]: nr,
  [`/ca/${ca.number}`]: ca,
};
