import type { Standing } from '../models/poll';
import type { Talk, TalkStatus } from '../models/talk';
import {
  addMonths,
  brasiliaDayOf,
  brasiliaTimeOf,
  dayOf,
  formatDay,
  formatShortDay,
  monthName,
  monthOf,
  timeOf,
  weekdayName,
} from './dates';
import { sundayOf } from './pollCalendar';
import { votesLabel } from './pollWording';
import { countOf, formatNumber, listOf } from './text';

export const TALK_STATUS_LABELS: Record<TalkStatus, string> = {
  unscheduled: 'Tema definido, data em breve',
  scheduled: 'Agendada',
  live: 'Ao vivo',
  awaiting_recording: 'Gravação em breve',
  recorded: 'Gravada',
};

/** "19h", "9h30". */
const hourLabel = (time: string) => time.replace(/^0/, '').replace(':00', 'h').replace(':', 'h');

/** "quinta-feira, 18/02/2027, 19h (Brasília)". */
export function brasiliaTimeLabel(startsAt: string): string {
  const start = new Date(startsAt);
  const day = brasiliaDayOf(start);
  return `${weekdayName(day)}, ${formatDay(day)}, ${hourLabel(brasiliaTimeOf(start))} (Brasília)`;
}

/** "18h no horário local", or null where the device's clocks agree with Brasília's. */
export function localTimeLabel(startsAt: string): string | null {
  const start = new Date(startsAt);
  if (timeOf(start) === brasiliaTimeOf(start)) return null;
  const day = dayOf(start);
  const otherDay = day === brasiliaDayOf(start) ? '' : ` de ${formatShortDay(day)}`;
  return `${hourLabel(timeOf(start))}${otherDay} no horário local`;
}

const namesOf = (standings: Standing[]) => listOf(standings.map(({ theme }) => `“${theme}”`));

/** What an editor still has to fill in, as "sem palestrante e sem data". Empty when nothing is. */
export function whatTalkLacks(talk: Talk, now: Date): string {
  const { status, speaker, link, month } = talk;
  const neverHeld = status === 'unscheduled' && month < monthOf(brasiliaDayOf(now));
  if (neverHeld) return '';
  const gaps = [
    !speaker && 'sem palestrante',
    status === 'unscheduled' && 'sem data',
    (status === 'scheduled' || status === 'live') && !link && 'sem link de transmissão',
    status === 'awaiting_recording' && 'sem gravação',
  ];
  return listOf(gaps.filter((gap) => gap !== false));
}

/** Why this is the talk's theme, tie-break included. */
export function whyThemeWon(talk: Pick<Talk, 'month' | 'decidedBy' | 'contenders'>): string {
  const race = monthName(addMonths(talk.month, -1));
  const [winner, ...others] = talk.contenders;
  if (!winner?.firstWinWeek) return `Escolha da equipe: não houve tema vencedor em ${race}.`;

  const wins = countOf(winner.wins, 'vitória semanal', 'vitórias semanais');
  const tied = others.filter((other) => other.wins === winner.wins);
  const [runnerUp] = tied;
  if (!runnerUp) return `Teve ${wins} em ${race}, mais do que qualquer outro tema.`;

  if (talk.decidedBy === 'votes') {
    const score = `${formatNumber(winner.votes)} a ${formatNumber(runnerUp.votes)}`;
    return `Empatou com ${namesOf(tied)} em ${wins} e ganhou no desempate por ter mais votos em ${race}: ${score}.`;
  }
  const level = namesOf(tied.filter(({ votes }) => votes === winner.votes));
  const firstWin = formatShortDay(sundayOf(winner.firstWinWeek));
  return `Empatou com ${level} em ${wins} e ${votesLabel(winner.votes)} em ${race}, e ganhou no desempate por ter vencido primeiro, em ${firstWin}.`;
}
