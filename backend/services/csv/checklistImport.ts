import { isDeepStrictEqual } from 'node:util';
import type { ChecklistCsvOptions, CsvOutcome, CsvPreview } from '@prumo/domain/dtos/csvImport';
import { Refusal } from '@prumo/domain/dtos/errors';
import { MAX_CHECKLIST_ITEMS } from '@prumo/domain/models/checklist';
import { groupBy } from '@prumo/domain/rules/groupBy';
import { foldText, formatNumber } from '@prumo/domain/rules/text';
import { fingerprintOf, planImport, refuseProblems } from '../../importers/csv/planImport';
import {
  checklistItemSheet,
  type ItemInput,
  itemSheetFor,
} from '../../importers/csv/sheets/checklistItemSheet';
import { listChecklists, publishChecklist, withChecklistsLocked } from '../checklists';
import type { Context } from '../context';
import { firstSpelling } from './firstSpelling';

const fingerprint = (item: ItemInput) => fingerprintOf(checklistItemSheet, item);

/** The chosen checklist or, for a new one, the namesake that an earlier import may have made. */
async function findTarget(
  context: Context,
  { checklistId, nrId, title = '' }: ChecklistCsvOptions,
) {
  const target = (await listChecklists(context)).find((checklist) =>
    checklistId
      ? checklist.id === checklistId
      : checklist.nrId === nrId && foldText(checklist.title) === foldText(title),
  );
  if (checklistId && !target) throw new Refusal('not_found', 'Este checklist não existe mais.');
  return target;
}

/** Keeps each section in one piece and under one spelling, in the order of first mention. */
function bySection(items: ItemInput[]) {
  const spell = firstSpelling();
  const respelled = items.map((item) => ({ ...item, section: spell(item.section) }));
  return [...groupBy(respelled, ({ section }) => section).values()].flat();
}

function refuseTooMany({ length }: ItemInput[]) {
  if (length <= MAX_CHECKLIST_ITEMS) return;
  const cause = `O checklist ficaria com ${formatNumber(length)} itens.`;
  throw new Refusal('not_allowed', `${cause} O máximo é ${formatNumber(MAX_CHECKLIST_ITEMS)}.`);
}

async function plan(context: Context, file: Buffer, options: ChecklistCsvOptions) {
  const { checklistId, replace } = options;
  const target = await findTarget(context, options);
  const current = target?.items.map(({ id, checklistId, order, ...item }) => item) ?? [];
  const stored = new Map(current.map(fingerprint));
  const sheet = itemSheetFor(current);
  const read = await planImport(sheet, file, stored, replace ? 'changed' : 'differs');

  const wanted = replace ? read.items : [...current, ...read.newItems];
  refuseTooMany(wanted);
  const items = bySection(wanted);
  const changes = !isDeepStrictEqual(items, bySection(current));
  if (changes && target && !checklistId) {
    const advice = 'Escolha-o como destino ou use outro título.';
    throw new Refusal('duplicate', `O checklist “${target.title}” já existe. ${advice}`);
  }

  const kept = new Map(items.map(fingerprint));
  const dropped = current
    .filter((item) => !kept.has(fingerprint(item)[0]))
    .map(checklistItemSheet.describe);
  const version = changes ? (target?.version ?? 0) + 1 : null;
  return { target, items, changes, preview: { ...read.preview, checklist: { version, dropped } } };
}

export async function previewChecklistCsv(
  context: Context,
  file: Buffer,
  options: ChecklistCsvOptions,
): Promise<CsvPreview> {
  return (await plan(context, file, options)).preview;
}

/** Publishes a new checklist or the next version of one, unless the file would change nothing. */
export function importChecklistCsv(
  context: Context,
  file: Buffer,
  options: ChecklistCsvOptions,
): Promise<CsvOutcome> {
  return withChecklistsLocked(context, async (locked) => {
    const { target, items, changes, preview } = await plan(locked, file, options);
    refuseProblems(preview);
    if (!changes) return { added: 0 };
    // Replacing a version that the editor never saw would drop items unannounced.
    if (options.replace && options.version !== target?.version) throw new Refusal('edit_conflict');
    const { nrId, title } = target ?? options;
    if (!nrId || !title) {
      throw new Refusal('invalid_request', 'Informe a NR e o título do novo checklist.');
    }
    const { version } = await publishChecklist(locked, { nrId, title, items }, target);
    return { added: preview.counts.new, version };
  });
}
