import type { NrWarning } from '@prumo/domain/dtos/nrEditing';
import { Command } from 'commander';
import { rootCause } from '../data/databaseErrors';
import { loadContent } from '../services/content/loadContent';
import { nrContent } from '../services/content/nrContent';
import type { Context } from '../services/context';
import { listNrEntries } from '../services/nrs/catalogue';
import { type Importer, withImporterProcess } from '../services/nrs/importerProcess';
import { pdfsAt, type PdfSource, recordedPdfs } from '../services/nrs/pdfSources';
import { publishDocument } from '../services/nrs/publishing';
import type { Review } from '../services/nrs/review';
import { withContext } from './withContext';

const NOTES: Partial<Record<NrWarning, string>> = {
  behind_catalogue: 'The catalogue lists a later portaria: look for a newer file.',
  replaces_waiting: 'It replaces the text that was waiting.',
  newer_than_waiting: 'Another text still waits to replace it: check that one in the admin.',
};

function outcomeOf({ nrId, draft }: Review) {
  if (!draft) return `${nrId} unchanged.`;
  const { stage, effectiveOn, alerts, edit } = draft;
  if (alerts === 'never') return `${nrId} published (first official text, no alert).`;
  const event = stage === 'waiting' ? `waits until ${effectiveOn}` : 'changed';
  return `${nrId} ${event}. Alert: "${edit.summary}".`;
}

async function importPdf(context: Context, importer: Importer, { read, url }: PdfSource) {
  const document = await importer.read(await read());
  const review = await publishDocument(context, document, url ? { pdfUrl: url } : {});
  const dropped = review.droppedCorrections.join('; ');
  const notes = [
    dropped && `New official wording replaces the corrections to ${dropped}.`,
    ...review.warnings.map((warning) => NOTES[warning]),
  ];
  return [outcomeOf(review), ...notes.filter(Boolean)].join(' ');
}

async function importAll(context: Context, importer: Importer, sources: PdfSource[]) {
  let failures = 0;
  for (const [index, source] of sources.entries()) {
    const outcome = await importPdf(context, importer, source).catch((error: unknown) => {
      failures++;
      return `FAILED. ${rootCause(error).message}`;
    });
    console.log(`[${index + 1}/${sources.length}] ${source.name}: ${outcome}`);
  }
  for (const { id, official, nextTextOn } of await listNrEntries(context)) {
    if (official || !nextTextOn) continue;
    console.log(
      `${id}: no text in force has been imported, so phones show its summary until ${nextTextOn}.`,
    );
  }
  if (failures > 0) throw new Error(`${failures} of ${sources.length} could not be imported.`);
}

export const importNrsCommand = new Command('import-nrs')
  .description('publish official NR PDFs; a changed text alerts phones with its drafted summary')
  .argument('[paths...]', 'PDF files, or folders whose top level holds them')
  .option('--download', 'take the PDFs from their recorded addresses')
  .action(async (paths: string[], { download }: { download?: boolean }) => {
    if (paths.length === 0 && !download) throw new Error('Give PDF files, a folder or --download.');
    const files = (await Promise.all(paths.map(pdfsAt))).flat();
    await withContext(async (context) => {
      await loadContent(context, [nrContent]);
      const sources = [...(download ? await recordedPdfs(context) : []), ...files];
      await withImporterProcess((importer) => importAll(context, importer, sources));
    });
  });
