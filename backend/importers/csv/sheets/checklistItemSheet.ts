import { type ChecklistInput, checklistItemInputSchema } from '@prumo/domain/models/checklist';
import { CSV_COLUMNS } from '@prumo/domain/rules/csvColumns';
import { foldText } from '@prumo/domain/rules/text';
import { z } from 'zod';
import type { Cells, Sheet } from '../sheet';
import { blankOr, wholeNumberIn } from './cells';

export type ItemInput = ChecklistInput['items'][number];

const DEFAULT_SECTION = 'Geral';

const DATE_FORMS = [
  /^\d{1,4}([/-]\d{1,4}){1,2}([ T]\d\d?:.*)?$/, // 01/04/2001, 2001-04-01
  /^\d\d?([/-]| de )[a-zç]{3}|^[a-z]{3}\.?[/-]\d/i, // 10/fev, out/35
  /^\d\d?\.\d\d?\.(0\d|\d{4})$/, // 01.04.01
  /^\d{5}$/, // The count of days behind a date.
];
const NUMBER_FORM = /^\d+,\d+$/;
const KEEP_AS_TEXT = 'Formate a coluna como Texto e digite o item de novo, como 35.10.';

const { section, text, reference, infractionCode, infractionGrade } =
  checklistItemInputSchema.shape;

/** Takes off the `'35.10` and `="35.10"` with which people keep a spreadsheet from converting a cell. */
const unguarded = (cell: string) => cell.replace(/^'|^="(.*)"$/, '$1');

const referenceSchema = z
  .string()
  .overwrite((cell) => unguarded(cell).replace(/[“”]/g, '"'))
  .refine(
    (cell) => !DATE_FORMS.some((form) => form.test(cell)),
    `A planilha transformou o item em data. ${KEEP_AS_TEXT}`,
  )
  .refine(
    (cell) => !NUMBER_FORM.test(cell),
    `A planilha transformou o item em número. ${KEEP_AS_TEXT}`,
  )
  .pipe(reference);

// Older editions of NR-28 write a code as 135.174-5 and a grade as I4.
const codeIn = (cell: string) => unguarded(cell).replace('.', '') || null;
const gradeIn = (cell: string) => (cell ? wholeNumberIn(cell.replace(/^I[ =-]?/, '')) : null);

export const checklistItemSheet: Sheet<ItemInput> = {
  columns: CSV_COLUMNS['checklist-items'],
  schema: z.object({
    section: blankOr(section, DEFAULT_SECTION),
    text,
    reference: referenceSchema,
    infractionCode: z.preprocess(codeIn, infractionCode),
    infractionGrade: z.preprocess(gradeIn, infractionGrade),
  }),
  identity: (item) => [item.section, item.text],
  substance: {
    label: 'outra referência ou infração',
    of: (item) => [item.reference, item.infractionCode, item.infractionGrade],
  },
  describe: (item) => ({
    title: item.text,
    caption: item.section,
    details: [
      [
        `Item ${item.reference}`,
        item.infractionCode && `infração ${item.infractionCode}`,
        item.infractionGrade && `grau ${item.infractionGrade}`,
      ]
        .filter(Boolean)
        .join(' · '),
    ],
  }),
};

/** Where a row names no section, a question that the checklist already asks keeps its own. */
export function itemSheetFor(current: ItemInput[]): Sheet<ItemInput> {
  const sections = new Map(current.map((item) => [foldText(item.text), item.section]));
  const withSection = (cells: Cells) => ({
    ...cells,
    section: cells.section || sections.get(foldText(cells.text ?? '')),
  });
  return { ...checklistItemSheet, schema: z.preprocess(withSection, checklistItemSheet.schema) };
}
