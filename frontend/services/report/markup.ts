import { escapeHtml } from '@prumo/domain/rules/html';

export interface Markup {
  readonly source: string;
}

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (typeof part === 'string' || typeof part === 'number') return escapeHtml(String(part));
  return part ? part.source : '';
}

/** Builds markup in which every string is escaped, so that no caller can forget to. */
export const html = (template: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: template.map((literal, index) => literal + sourceOf(parts[index])).join(''),
});
