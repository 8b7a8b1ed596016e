import { randomUUID } from 'node:crypto';
import { Refusal } from '@prumo/domain/dtos/errors';
import type { NrDraft, NrEdit, NrUpload } from '@prumo/domain/dtos/nrEditing';
import { DAY_MS } from '@prumo/domain/rules/dates';
import { escapeHtml } from '@prumo/domain/rules/html';
import { eq, lt } from 'drizzle-orm';
import { nrs, nrUploads } from '../../data/tables/nrs';
import type { NrDocument } from '../../importers/nr/readNrPdf';
import type { Context } from '../context';
import { compareTexts } from './corrections';
import { decisionsOf } from './editing';
import { withImporterProcess } from './importerProcess';
import { type Review, reviewDocument } from './review';
import {
  dateOf,
  findStoredNr,
  nextVersion,
  type NrText,
  putInForce,
  storeText,
  updateNr,
  withNrsLocked,
} from './texts';

const UPLOAD_LIFETIME_MS = 7 * DAY_MS;
const MINISTRY_LIST =
  'https://www.gov.br/trabalho-e-emprego/pt-br/acesso-a-informacao/participacao-social/conselhos-e-orgaos-colegiados/comissao-tripartite-partitaria-permanente/normas-regulamentadora/normas-regulamentadoras-vigentes';

/** Adds an NR that the catalogue lacks. Until its text takes effect, phones get a line that says so. */
async function addNr(locked: Context, { nrId: id, stage }: NrDraft, text: NrText) {
  const announcement = {
    officialTitle: null,
    effectiveOn: null,
    sourceMarkup: `<h1>${id} – ${escapeHtml(text.title)}</h1>\n<p>Norma publicada, ainda sem vigência.</p>`,
    corrections: {},
    summary: null,
  };
  const current = stage === 'current' ? text : { ...text, ...announcement };
  await locked.db.insert(nrs).values({
    id,
    number: Number(id.replace('NR-', '')),
    version: nextVersion,
    updatedAt: dateOf(current),
    pageUrl: MINISTRY_LIST,
  });
  await storeText(locked, id, 'current', current);
}

async function publishDraft(locked: Context, draft: NrDraft, officialTitle: string, edit: NrEdit) {
  const { nrId, stage, portaria, publishedOn, effectiveOn, sourceMarkup } = draft;
  const nr = await findStoredNr(locked, nrId);
  if ((nr?.revision ?? 0) !== draft.edit.revision) {
    const message = `A ${nrId} mudou depois deste envio. Envie o arquivo de novo para compará-lo com o texto atual.`;
    throw new Refusal('edit_conflict', message);
  }
  const facts = { officialTitle, portaria, publishedOn, effectiveOn, sourceMarkup };
  const text = { ...facts, ...decisionsOf(edit, draft) };
  if (!nr) await addNr(locked, draft, text);
  if (stage === 'waiting') await storeText(locked, nrId, stage, text);
  else if (nr) await putInForce(locked, nr, text);
  await updateNr(locked, nrId, { revoked: edit.revoked });
}

/** Reads an editor's file and keeps it, unpublished, for `publishUpload`. */
export async function uploadNrFile(context: Context, bytes: Uint8Array): Promise<NrUpload> {
  const { db, clock } = context;
  const { officialTitle, nrId, draft, ...notes } = await withImporterProcess(async (importer) => {
    const document = await importer.read(bytes);
    return {
      ...(await reviewDocument(context, document, importer.compare)),
      officialTitle: document.title,
    };
  });
  if (!draft) return { unchanged: true, nrId };

  const id = randomUUID();
  const expiry = new Date(clock().getTime() - UPLOAD_LIFETIME_MS).toISOString();
  await db.delete(nrUploads).where(lt(nrUploads.uploadedAt, expiry));
  await db
    .insert(nrUploads)
    .values({ id, officialTitle, draft, uploadedAt: clock().toISOString() });
  return { unchanged: false, id, draft, ...notes };
}

export function publishUpload(context: Context, id: string, edit: NrEdit) {
  return withNrsLocked(context, async (locked) => {
    const [upload] = await locked.db.delete(nrUploads).where(eq(nrUploads.id, id)).returning();
    if (!upload) {
      throw new Refusal('not_found', 'Este envio já foi publicado ou expirou. Confira a NR.');
    }
    await publishDraft(locked, upload.draft, upload.officialTitle, edit);
  });
}

/** Publishes a file with no editor to ask, so as drafted, or with `choices` laid over the draft. */
export function publishDocument(
  context: Context,
  document: NrDocument,
  choices: Partial<NrEdit> = {},
): Promise<Review> {
  return withNrsLocked(context, async (locked) => {
    const review = await reviewDocument(locked, document, compareTexts);
    const { nrId, draft, warnings } = review;
    if (warnings.includes('replaced_before')) {
      const message = `Este texto da ${nrId} já foi substituído por outro. Para voltar a ele, envie o arquivo pelo painel.`;
      throw new Refusal('not_allowed', message);
    }
    // Nobody chose a downloaded file, and its address may still hold a text that has been replaced.
    if (choices.pdfUrl && warnings.includes('behind_catalogue')) {
      const message = `Este endereço traz um texto antigo da ${nrId}. Baixe o atual na página do Ministério e importe o arquivo.`;
      throw new Refusal('not_allowed', message);
    }
    if (draft) await publishDraft(locked, draft, document.title, { ...draft.edit, ...choices });
    return review;
  });
}
