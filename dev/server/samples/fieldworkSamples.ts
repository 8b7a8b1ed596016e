import { storeOnce } from '@prumo/backend/services/content/loadContent';
import { contentKindOf } from '@prumo/backend/services/content/resourceContent';
import type { Context } from '@prumo/backend/services/context';
import {
  findDailyTalkTasks,
  scheduleDailyTalks,
} from '@prumo/backend/services/resources/dailyTalks';
import { addDays, brasiliaDayOf, brasiliaInstant, DAY_MS } from '@prumo/domain/rules/dates';

// More than a page, and fewer days than a vacancy lasts.
const SAMPLE_DAYS = 25;
const SPARE_TALKS = 14;

const HEADLINES = [
  'seminário discute ancoragens em telhados',
  'fábrica reduz o ruído ao enclausurar compressores',
  'CIPA de hospital revê o descarte de agulhas',
  'canteiro adota pausas em dias de calor',
  'armazém separa pedestres de empilhadeiras',
  'brigada simula resgate em espaço confinado',
  'escola técnica abre turma de segurança do trabalho',
];
const ROLES = [
  'Técnico de segurança do trabalho',
  'Engenheiro de segurança do trabalho',
  'Estágio em segurança do trabalho',
  'Enfermeiro do trabalho',
  'Higienista ocupacional',
];
const PLACES = [
  { city: 'Campinas', state: 'SP' },
  { city: 'Recife', state: 'PE' },
  { city: 'Manaus', state: 'AM' },
  { city: 'Joinville', state: 'SC' },
  { city: 'Goiânia', state: 'GO' },
  { city: 'Macaé', state: 'RJ' },
];

const turnOf = <Item>(items: Item[], day: string) =>
  items[(Date.parse(day) / DAY_MS) % items.length];

const newsOf = (day: string) => ({
  key: `sample-${day}`,
  title: `Exemplo: ${turnOf(HEADLINES, day)}`,
  summary: 'Notícia de exemplo. O fato é fictício e o endereço não leva a uma reportagem.',
  url: `https://example.org/noticias/${day}`,
  publishedAt: brasiliaInstant(day, '09:00').toISOString(),
});

const vacancyOf = (day: string) => ({
  key: `sample-${day}`,
  role: `Exemplo: ${turnOf(ROLES, day)}`,
  ...turnOf(PLACES, day),
  summary: 'Vaga de exemplo. Nenhuma empresa está contratando por este anúncio.',
  applyUrl: `https://example.org/vagas/${day}`,
  postedAt: day,
});

const SPARE_TALK = {
  title: 'Exemplo: o que mudou desde ontem?',
  topic: 'Prevenção',
  minutes: 1,
  body: [
    'Este DDS é uma amostra. Antes de começar, olhe o seu posto como se fosse a primeira vez: o turno anterior pode ter deixado algo diferente.',
    '# Perguntas para a equipe',
    '- O que não estava aqui ontem?',
    '- Quem precisa ser avisado?',
  ].join('\n'),
};

/** Each recent day gets one news item and one vacancy, once, so the lists are fresh and edits stay. */
export async function addFieldworkSamples(context: Context) {
  const today = brasiliaDayOf(context.clock());
  const days = Array.from({ length: SAMPLE_DAYS }, (_, index) => addDays(today, -1 - index));
  await storeOnce(context, contentKindOf('news'), days.map(newsOf));
  await storeOnce(context, contentKindOf('vacancies'), days.map(vacancyOf));

  const talksRunOut = (await findDailyTalkTasks(context)).length > 0;
  if (talksRunOut)
    await scheduleDailyTalks(
      context,
      Array.from({ length: SPARE_TALKS }, () => SPARE_TALK),
    );
}
