import { randomUUID } from 'node:crypto';
import type { Context } from '@prumo/backend/services/context';
import { createBallotBox } from '@prumo/backend/services/talks/ballotBox';
import { createPoll } from '@prumo/backend/services/talks/pollPlanning';
import { selectPolls } from '@prumo/backend/services/talks/storedPolls';
import { editTalk, listTalks } from '@prumo/backend/services/talks/talks';
import type { EditorTalk } from '@prumo/domain/dtos/talkBooking';
import { addDays, addMonths, brasiliaInstant, daysBetween } from '@prumo/domain/rules/dates';
import {
  addWeeks,
  lastSundayOf,
  raceMonthAt,
  weekAt,
  weeksOfRace,
} from '@prumo/domain/rules/pollCalendar';

const THEMES = [
  { theme: 'Riscos psicossociais no PGR', description: 'Como identificar, avaliar e registrar.' },
  { theme: 'Resgate em altura', description: 'Plano, equipe e equipamentos antes de subir.' },
  { theme: 'Ergonomia na prática', description: 'Da avaliação preliminar à mudança no posto.' },
  { theme: 'Espaços confinados', description: 'Permissão de entrada, vigia e medições.' },
  { theme: 'Proteção de máquinas', description: 'Por onde começar em um parque antigo.' },
  { theme: 'Análise de acidentes', description: 'Como chegar às causas sem procurar culpados.' },
];
const THEMES_A_POLL = 4;
const SAMPLE_COUNTS = [34, 12, 21, 47, 9, 28, 16, 39, 25];

/** Plans a week's poll and, if it has opened, votes in it, with the clock turned back to that week. */
async function addSampleWeek({ db, clock }: Context, weekStart: string) {
  const hasOpened = weekStart <= weekAt(clock());
  const then = { db, clock: () => brasiliaInstant(weekStart) };
  const turn = daysBetween('2001-01-01', weekStart) / 7;
  const first = turn % THEMES.length;
  const themes = [...THEMES, ...THEMES].slice(first, first + THEMES_A_POLL);
  const poll = await createPoll(then, { weekStart, themes });
  if (!hasOpened) return;

  const castVote = createBallotBox(then);
  const ballots = poll.options.flatMap(({ id }, index) =>
    Array<string>(SAMPLE_COUNTS[(2 * turn + index) % SAMPLE_COUNTS.length] ?? 0).fill(id),
  );
  await Promise.all(
    ballots.map((optionId) => castVote(poll.id, { optionId, installationId: randomUUID() })),
  );
}

/** Books a talk for the Thursday before its month's last Sunday, with a recording if that has passed. */
function bookSampleTalk(context: Context, talk: EditorTalk) {
  const start = brasiliaInstant(addDays(lastSundayOf(talk.month), -3), '19:00');
  const address = `https://example.org/palestras/${talk.month}`;
  return editTalk(context, talk.id, {
    month: talk.month,
    theme: talk.theme,
    revision: talk.revision,
    speaker: 'Palestrante de exemplo',
    credentials: 'Engenharia de segurança do trabalho (amostra)',
    startsAt: start.toISOString(),
    durationMinutes: 90,
    streamUrl: `${address}/ao-vivo`,
    recordingUrl: start < context.clock() ? `${address}/gravacao` : null,
  });
}

/** Three finished races with their talks, and every week up to the next. It only fills gaps. */
export async function addTalkSamples(context: Context) {
  const now = context.clock();
  const existing = (await selectPolls(context.db)).map(({ weekStart }) => weekStart);
  const missing = [-3, -2, -1, 0, 1]
    .flatMap((months) => weeksOfRace(addMonths(raceMonthAt(now), months)))
    .filter((week) => week <= addWeeks(weekAt(now), 1) && !existing.includes(week));
  for (const week of missing) await addSampleWeek(context, week);

  const neverEdited = (await listTalks(context)).filter(
    ({ revision, decidedBy }) => revision === 1 && decidedBy !== 'editor',
  );
  for (const talk of neverEdited) await bookSampleTalk(context, talk);
}
