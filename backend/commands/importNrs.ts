import type { NrWarning } from '@prumo/domain/dtos/nrEditing';
import { Command } from 'commander';
import { rootCause } from '../data/databaseErrors';
import { loadContent } from '../services/content/loadContent';
import { nrContent } from '../services/content/nrContent';
import type { Context } from '../services/context';
import { listNrEntries } from '../services/nrs/catalogue';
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

async function importPdf(context: Context, { read, url }: PdfSource) {
  // Loaded here, so that the other commands start without pdf.js.
  const { readOfficialPdf } = await import('../services/nrs/readOfficialPdf');
  const document = await readOfficialPdf(await read());
  const review = await publishDocument(context, document, url ? { pdfUrl: url } : {});
  const dropped = review.droppedCorrections.join('; ');
  const notes = [
    dropped && `New official wording replaces the corrections to ${dropped}.`,
    ...review.warnings.map((warning) => NOTES[warning]),
  ];
  return [outcomeOf(review), ...notes.filter(Boolean)].join(' ');
}

async function importAll(context: Context, sources: PdfSource[]) {
  let failures = 0;
  for (const [index, source] of sources.entries()) {
    process.stdout.write(`[${index + 1}/${sources.length}] ${source.name}: `);
    try {
      console.log(await importPdf(context, source));
    } catch (error) {
      failures++;
      console.log(`FAILED. ${rootCause(error).message}`);
    }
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
      await importAll(context, [...(download ? await recordedPdfs(context) : []), ...files]);
    });
  });
