import { statSync } from 'node:fs';
import type { CaImportReport } from '@prumo/domain/dtos/caBase';
import { CA_DATA_FRESH_DAYS, isCaDataOld } from '@prumo/domain/rules/ca';
import { brasiliaDayOf } from '@prumo/domain/rules/dates';
import { Command } from 'commander';
import { importCaExport } from '../services/ca/importing';
import { withContext } from './withContext';

const PROGRESS_STEP_ROWS = 20_000;

function createProgress() {
  let shown = 0;
  return (rowsRead: number) => {
    if (rowsRead < shown + PROGRESS_STEP_ROWS) return;
    shown = rowsRead;
    console.log(`${rowsRead} rows so far…`);
  };
}

function printReport(report: CaImportReport, today: string) {
  const { rowsRead, casStored, rowsRefused, refusals, casRemoved, dataDate } = report;
  console.log(`Rows read: ${rowsRead}. CAs stored: ${casStored}. Rows refused: ${rowsRefused}.`);
  for (const { line, cause } of refusals) console.log(`Line ${line}: ${cause}`);
  if (rowsRefused > refusals.length) console.log(`And ${rowsRefused - refusals.length} more.`);
  if (casRemoved > 0) console.log(`CAs of the previous base that are now gone: ${casRemoved}.`);
  console.log(`The data is of ${dataDate}, going by which CAs had expired.`);
  if (isCaDataOld(dataDate, today)) {
    console.log(`That is over ${CA_DATA_FRESH_DAYS} days ago: look for a newer export.`);
  }
}

export const importCaCommand = new Command('import-ca')
  .description('replace the stored CAs with those of the Ministry’s export')
  .argument('<file>', 'the export: plain, zipped or gzipped')
  .action(async (file: string) => {
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
      throw new Error(`There is no file at ${file}.`);
    }
    await withContext(async (context) => {
      console.log('Reading the export…');
      const report = await importCaExport(context, file, createProgress());
      printReport(report, brasiliaDayOf(context.clock()));
    });
  });
