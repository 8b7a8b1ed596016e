import { foldText } from '@prumo/domain/rules/text';
import { notAnExport } from './refusals';

export const COLUMN_COUNT = 19;

/** Where the columns that matter here are, in every form of the export. */
export const COLUMN = {
  number: 0,
  validUntil: 1,
  status: 2,
  process: 3,
  manufacturer: 5,
  origin: 6,
  equipment: 7,
  description: 8,
  reference: 10,
  approvedFor: 12,
  restriction: 13,
  remarks: 14,
  laboratory: 15,
} as const;

const TITLE_WORDS = {
  validade: COLUMN.validUntil,
  situacao: COLUMN.status,
  razao: COLUMN.manufacturer,
  equipamento: COLUMN.equipment,
  descricao: COLUMN.description,
  referencia: COLUMN.reference,
  aprovado: COLUMN.approvedFor,
  restricao: COLUMN.restriction,
  observacao: COLUMN.remarks,
};

const ORIGIN = /^\s*(nacional|importado)\s*$/i;
const APPROVED_USE = /^[\s"]*prote[cç][aã]o /i;
const CNPJ_OR_BLANK = /^[\d\s./-]*$/;

/** Cells are read by position, so a header that shows a column elsewhere stops the import. */
export function checkHeader(titles: string[]) {
  const folded = titles.map(foldText);
  for (const [word, expected] of Object.entries(TITLE_WORDS)) {
    const found = folded.findIndex((title) => title.includes(word));
    if (found < 0 || found === expected) continue;
    throw notAnExport(
      `A coluna “${titles[found]}” é a ${found + 1}ª, e deveria ser a ${expected + 1}ª.`,
    );
  }
}

/**
 * Joins the cells that a stray separator split. Three columns have a wording of their own,
 * so their places show whether it fell in the name, the description or the remarks.
 */
export function realign(split: string[], separator: string): string[] {
  if (split.length <= COLUMN_COUNT) return split;
  const cells = [...split];
  const surplus = () => cells.length - COLUMN_COUNT;
  const join = (at: number, count: number) =>
    cells.splice(
      at,
      count + 1,
      cells
        .slice(at, at + count + 1)
        .filter(Boolean)
        .join(separator),
    );
  function shiftOf(column: number, wording: RegExp) {
    const shift = cells
      .slice(column, column + surplus() + 1)
      .findIndex((cell) => wording.test(cell));
    return shift < 0 ? undefined : shift;
  }

  join(COLUMN.manufacturer, shiftOf(COLUMN.origin, ORIGIN) ?? 0);
  join(COLUMN.description, shiftOf(COLUMN.approvedFor, APPROVED_USE) ?? surplus());
  join(COLUMN.remarks, shiftOf(COLUMN.laboratory, CNPJ_OR_BLANK) ?? 0);
  return cells;
}
