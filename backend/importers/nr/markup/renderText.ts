import { escapeHtml } from '@prumo/domain/rules/html';
import type { Figure } from '../layout/blocks';
import { ALINEA, INCISO } from '../layout/markers';
import { joinSpans, type Span, textOf } from '../layout/spans';

/** From the outermost in, so that one `<del>` covers a whole struck passage. */
const INLINE_TAGS: ((span: Span) => string | null)[] = [
  ({ struck }) => (struck ? 'del' : null),
  ({ bold }) => (bold ? 'strong' : null),
  ({ italic }) => (italic ? 'em' : null),
  ({ script }) => script,
];

export function renderSpans(spans: readonly Span[], depth = 0): string {
  const tagOf = INLINE_TAGS[depth];
  // Between tags a quote needs no escape, and the sanitiser would undo it.
  if (!tagOf) return escapeHtml(textOf(spans).normalize()).replaceAll('&quot;', '"');
  const runs: { tag: string | null; members: Span[] }[] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run?.tag === tagOf(span)) run.members.push(span);
    else runs.push({ tag: tagOf(span), members: [span] });
  }
  return runs
    .map(({ tag, members }) => {
      const inner = renderSpans(members, depth + 1);
      return tag ? `<${tag}>${inner}</${tag}>` : inner;
    })
    .join('');
}

function listClass(text: string) {
  if (ALINEA.test(text)) return 'alinea';
  return INCISO.test(text) ? 'inciso' : '';
}

export const renderParagraph = (
  spans: readonly Span[],
  className: string = listClass(textOf(spans)),
) => `<p${className && ` class="${className}"`}>${renderSpans(spans)}</p>`;

export function renderFigure({ page, labels }: Figure): string {
  const pointer = `<p class="figure" data-page="${page}">Figura: veja a página ${page} do PDF oficial.</p>`;
  return labels.length > 0
    ? pointer + renderParagraph(joinSpans(labels, ' · '), 'figure-text')
    : pointer;
}
