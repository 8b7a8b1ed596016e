import { splitNrParts } from '@prumo/domain/rules/nrParts';
import { sanitizeMarkup } from '../../importers/nr/sanitizeMarkup';
import { editNrText, getNrTexts } from '../../services/nrs/editing';
import { publishDocument } from '../../services/nrs/publishing';

/** An item as the importer writes it. */
export const nrItem = (number, wording) =>
  `<section id="item-${number}"><p><strong>${number}</strong> ${wording}</p></section>\n`;

/**
 * Publishes markup as if read from the NR's official PDF: silently the first time, then as a change
 * with the drafted summary, or `summary`. Other options, such as `effectiveOn`, go into its header.
 */
export async function publishNrText(server, id, markup, { summary, ...header } = {}) {
  const { edit, portaria, publishedOn } = (await getNrTexts(server.context, id)).current;
  const document = {
    number: Number(id.replace('NR-', '')),
    title: edit.title,
    portaria,
    publishedOn,
    effectiveOn: null,
    pageCount: 1,
    markup: sanitizeMarkup(markup),
    ...header,
  };
  const review = await publishDocument(server.context, document, summary ? { summary } : {});
  server.clearCache();
  return review;
}

/** Corrects the text in force until it reads as `markup`: a new version with no alert. */
export async function correctNrText(server, id, markup) {
  const { edit, labels } = (await getNrTexts(server.context, id)).current;
  const keys = Object.keys(labels);
  const corrections = Object.fromEntries(keys.map((key) => [key, '']));
  let [key] = keys;
  for (const part of splitNrParts(markup)) {
    if (keys.includes(part.key)) key = part.key;
    corrections[key] += part.markup;
  }
  await editNrText(server.context, id, 'current', { ...edit, corrections });
  server.clearCache();
}
