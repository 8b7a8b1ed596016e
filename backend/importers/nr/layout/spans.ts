interface Style {
  bold: boolean;
  italic: boolean;
  struck: boolean;
  script: 'sup' | 'sub' | null;
}

/** A stretch of text in one style. */
export interface Span extends Style {
  text: string;
}

export const plain = (text: string): Span => ({
  text,
  bold: false,
  italic: false,
  struck: false,
  script: null,
});

export const textOf = (spans: readonly Span[]) => spans.map(({ text }) => text).join('');

const sameStyle = (a: Style, b: Style) =>
  a.bold === b.bold && a.italic === b.italic && a.struck === b.struck && a.script === b.script;

/** Adds `span` to the end of `spans`. The separator takes only the style that both sides share. */
export function append(spans: Span[], span: Span, separator = '') {
  const before = spans.at(-1);
  if (before && separator) {
    append(spans, {
      text: separator,
      bold: before.bold && span.bold,
      italic: before.italic && span.italic,
      struck: before.struck && span.struck,
      script: before.script === span.script ? span.script : null,
    });
    append(spans, span);
  } else if (before && sameStyle(before, span)) {
    before.text += span.text;
  } else {
    spans.push({ ...span });
  }
}

export function joinSpans(parts: readonly Span[][], separator: string): Span[] {
  const spans: Span[] = [];
  for (const part of parts) part.forEach((span, at) => append(spans, span, at ? '' : separator));
  return spans;
}

/** Like `String.slice` on the spans' text. */
export function sliceSpans(spans: readonly Span[], from: number, to = Infinity): Span[] {
  let passed = 0;
  return spans.flatMap((span) => {
    const text = span.text.slice(Math.max(from - passed, 0), Math.max(to - passed, 0));
    passed += span.text.length;
    return text ? [{ ...span, text }] : [];
  });
}

/** Whether every word has the style; punctuation is often left out of it. */
export const isWholly = (style: 'bold' | 'struck', spans: readonly Span[]) =>
  spans.some((span) => span[style]) &&
  spans.every((span) => span[style] || !/[\p{L}\d]/u.test(span.text));
