import { isoDate, requiredText, webUrl, wholeNumber } from '@prumo/domain/models/fields';
import { escapeHtml } from '@prumo/domain/rules/html';
import { z } from 'zod';
import { nrs } from '../../data/tables/nrs';
import type { Context } from '../context';
import { findStoredNr, nextVersion, storeText, updateNr, withNrsLocked } from '../nrs/texts';
import type { ContentKind } from './contentKind';

const recordSchema = z.object({
  number: wholeNumber(1, 99),
  title: requiredText(250),
  revoked: z.boolean(),
  portaria: requiredText(120),
  updatedAt: isoDate,
  pageUrl: webUrl,
  pdfUrl: webUrl,
  /** Given where `pdfUrl` holds another text than that of `updatedAt`. */
  pdfPublishedOn: isoDate.optional(),
  outline: z.object({ purpose: z.string(), appliesTo: z.string(), chapters: z.array(z.string()) }),
});

type CatalogueRecord = z.infer<typeof recordSchema>;

function outlineMarkup({ number, title, outline }: CatalogueRecord) {
  const chapters = outline.chapters.map((chapter) => `<li>${escapeHtml(chapter)}</li>`).join('\n');
  return [
    `<h1>NR-${number} – ${escapeHtml(title)}</h1>`,
    `<h2 id="finalidade">Para que serve</h2>\n<p>${escapeHtml(outline.purpose)}</p>`,
    `<h2 id="alcance">A quem se aplica</h2>\n<p>${escapeHtml(outline.appliesTo)}</p>`,
    chapters && `<h2 id="estrutura">Capítulos</h2>\n<ul>${chapters}</ul>`,
  ].join('\n');
}

async function addToCatalogue(locked: Context, record: CatalogueRecord) {
  const { number, title, revoked, portaria, updatedAt, pageUrl } = record;
  const id = `NR-${number}`;
  const cataloguePdf = { url: record.pdfUrl, publishedOn: record.pdfPublishedOn ?? updatedAt };
  const facts = { pageUrl, cataloguePdf, catalogueDate: updatedAt, version: nextVersion };

  const uploaded = await findStoredNr(locked, id);
  if (uploaded) return updateNr(locked, id, { ...facts, revoked: revoked || uploaded.revoked });

  await locked.db.insert(nrs).values({ ...facts, id, number, revoked, updatedAt });
  return storeText(locked, id, 'current', {
    title,
    officialTitle: null,
    portaria,
    publishedOn: updatedAt,
    effectiveOn: null,
    pdfUrl: cataloguePdf.publishedOn === updatedAt ? cataloguePdf.url : null,
    sourceMarkup: outlineMarkup(record),
    corrections: {},
    summary: null,
  });
}

export const nrContent: ContentKind = {
  folder: 'nrs',
  store: (context, records) =>
    withNrsLocked(context, async (locked) => {
      for (const record of z.array(recordSchema).parse(records))
        await addToCatalogue(locked, record);
    }),
};
