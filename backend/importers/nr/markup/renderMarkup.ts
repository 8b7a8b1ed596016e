import { escapeHtml } from '@prumo/domain/rules/html';
import { pointToFractions } from '../layout/figures';
import { joinLines, pageMargins } from '../layout/paragraphs';
import { isWholly, joinSpans, plain, sliceSpans, type Span } from '../layout/spans';
import { gatherAlignedTables } from '../tables/alignedTable';
import { mendHyphenatedWords } from '../tables/hyphenatedWords';
import { joinTables } from '../tables/joinTables';
import { splitStackedRows } from '../tables/stackedRows';
import { assignAnchors } from './anchors';
import type { Header } from './header';
import { type Entry, outline } from './outline';
import { renderTable } from './renderTable';
import { renderFigure, renderParagraph, renderSpans } from './renderText';

const renderTitle = (spans: Span[]) =>
  renderSpans(spans.map((span) => ({ ...span, bold: false, italic: false })));

export function renderMarkup({ number, titleLines, notes, history, body }: Header): string {
  const blocks = joinTables(
    gatherAlignedTables(pointToFractions(body)).map((block) =>
      block.kind === 'table' ? splitStackedRows(block) : block,
    ),
  );
  mendHyphenatedWords(blocks);
  const marginOf = pageMargins(blocks);
  const title = titleLines.map(({ spans }) => spans);
  return [
    `<h1>${renderTitle(joinSpans(title, ' '))}</h1>`,
    ...renderEntries(outline(joinLines(notes, marginOf), number)),
    ...history.map(({ spans }) => renderParagraph(spans, 'history')),
    ...renderEntries(outline(joinLines(blocks, marginOf), number)),
  ].join('\n');
}

/** An item's section holds all that follows it, up to the next item or heading. */
function renderEntries(entries: Entry[]): string[] {
  const anchors: Map<Entry, string> = assignAnchors(
    entries.filter((entry) => 'reference' in entry),
  );
  let inSection = false;
  return entries.map((entry, index) => {
    const html = renderEntry(entry, escapeHtml(anchors.get(entry) ?? ''));
    const next = entries[index + 1];
    if (anchors.has(entry)) inSection = entry.kind === 'item';
    return inSection && (!next || anchors.has(next)) ? `${html}</section>` : html;
  });
}

function renderEntry(entry: Entry, id: string): string {
  switch (entry.kind) {
    case 'heading':
      return `<h${entry.level} id="${id}">${renderTitle(entry.spans)}</h${entry.level}>`;
    case 'item':
      return `<section id="${id}">${renderParagraph(withBoldLabel(entry.spans, entry.labelLength))}`;
    case 'contents':
      return renderParagraph(entry.spans, 'contents');
    case 'text':
      return renderParagraph(entry.spans);
    case 'figure':
      return renderFigure(entry);
    case 'table':
      return renderTable(entry);
  }
}

function withBoldLabel(spans: Span[], length: number): Span[] {
  const label = sliceSpans(spans, 0, length).map((span) => ({
    ...span,
    bold: true,
    italic: false,
  }));
  const hasSpace = sliceSpans(spans, length)[0]?.text.startsWith(' ');
  const wording = sliceSpans(spans, hasSpace ? length + 1 : length);
  const space = wording
    .slice(0, 1)
    .map(({ struck }) => ({ ...plain(' '), struck: struck && isWholly('struck', label) }));
  return [...label, ...space, ...wording];
}
