import { CA_STATUSES, caNumber, type CaStatus } from '@prumo/domain/models/ca';
import { isoDate } from '@prumo/domain/models/fields';
import { parseDay } from '@prumo/domain/rules/dates';
import { countOf, foldText } from '@prumo/domain/rules/text';
import type { StoredCa } from '../../data/tables/ca';
import { quoted } from '../wording';
import { COLUMN, COLUMN_COUNT } from './columns';

const STATUSES = new Map<string, CaStatus>([
  ['valido', 'valid'],
  ['vencido', 'expired'],
  ['suspenso', 'suspended'],
  ['cancelado', 'cancelled'],
]);

// What a spreadsheet adds to a whole number: 27.200, or 27200,0.
const NUMBER_FORMATTING = /(?<=^\d{1,3})[.,\s](?=\d{3}$)|[.,]00?$/;

type RowReading = { ca: StoredCa; precedence: string } | { cause: string };

/** A spreadsheet may have added a time of day, or turned the date into YYYY-MM-DD. */
function dayIn(text: string) {
  const [date = ''] = text.split(/[ T]/, 1);
  return isoDate.safeParse(parseDay(date.replace(/[.-]/g, '/')) ?? date).data;
}

/**
 * Sorts a CA's rows: by validity date, then with the more restrictive status last, and then by
 * process, whose number ends in a serial, a year and two check digits.
 */
function precedenceOf({ validUntil, status }: StoredCa, process: string) {
  const [, serial, year] = /(\d{6})(\d{4})\d\d$/.exec(process.replace(/\D/g, '')) ?? [];
  return [validUntil ?? '0', CA_STATUSES.indexOf(status), year, serial].join(' ');
}

/** The CA that a row describes, or why the row is refused. */
export function readCa(cells: string[]): RowReading {
  const cell = (name: keyof typeof COLUMN) => cells[COLUMN[name]]?.trim() ?? '';

  const { data: number } = caNumber.safeParse(cell('number').replace(NUMBER_FORMATTING, ''));
  if (!number) return { cause: `${quoted(cell('number'))}, na 1ª coluna, não é um número de CA.` };
  const refuse = (problem: string) => ({ cause: `CA ${number}: ${problem}.` });
  if (cells.length < COLUMN_COUNT) {
    return refuse(`há ${countOf(cells.length, 'coluna', 'colunas')}, e não ${COLUMN_COUNT}`);
  }
  const validUntil = cell('validUntil') ? dayIn(cell('validUntil')) : null;
  if (validUntil === undefined) {
    return refuse(`a validade ${quoted(cell('validUntil'))} não é uma data em dd/mm/aaaa`);
  }
  const status = STATUSES.get(foldText(cell('status')));
  if (!status) return refuse(`a situação ${quoted(cell('status'))} é desconhecida`);

  const ca = {
    number: Number(number),
    status,
    validUntil,
    equipment: cell('equipment'),
    manufacturer: cell('manufacturer'),
    approvedFor: cell('approvedFor'),
    restriction: cell('restriction'),
    reference: cell('reference'),
    description: cell('description'),
    remarks: cell('remarks'),
  };
  return { ca, precedence: precedenceOf(ca, cell('process')) };
}
