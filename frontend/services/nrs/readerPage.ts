import type { Colors } from '@prumo/ui/theme/colors';
import { nrStylesheet } from '@prumo/ui/theme/nrStylesheet';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { z } from 'zod';

/** What the app asks of the page's script. */
export type ReaderCommand =
  | { type: 'restyle'; css: string }
  | { type: 'find'; pattern: string }
  | { type: 'step'; by: 1 | -1 }
  | { type: 'goToAnchor'; anchor: string; cited: boolean }
  | { type: 'goToHeading'; position: number };

const headingSchema = z.object({
  nested: z.boolean(),
  parts: z.array(z.object({ text: z.string(), struck: z.boolean() })),
});

/** What the page's script reports. */
export const readerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), headings: z.array(headingSchema) }),
  z.object({ type: z.literal('found'), count: z.int(), position: z.int() }),
  z.object({ type: z.literal('cited'), found: z.boolean() }),
  z.object({ type: z.literal('place'), anchor: z.string() }),
  z.object({ type: z.literal('link'), url: z.string() }),
  z.object({ type: z.literal('figure'), page: z.int() }),
]);

export type NrHeading = z.infer<typeof headingSchema>;

/**
 * The shared stylesheet, with the text size and the marks of a search. `content-visibility` spares
 * a long NR the layout of items off screen; without scroll anchoring it would make the text jump.
 */
export const readerCss = (colors: Colors, fontScale: number) => `${nrStylesheet(colors)}
html { font-size: ${Math.round(100 * fontScale)}%; scroll-padding-top: ${SPACE.sm}px; }
.cited { margin: 0 -${SPACE.sm}px ${SPACE.md}px; padding: ${SPACE.sm}px ${SPACE.sm}px 1px; border-radius: ${RADIUS.chip}px; background: ${colors.primaryContainer}; }
summary { padding: ${SPACE.md}px 0; color: ${colors.primary}; }
mark { background: ${colors.warningContainer}; color: inherit; box-shadow: 0 2px ${colors.warning}; }
mark[aria-current] { background: ${colors.warning}; color: ${colors.onFill}; }
del mark[aria-current] { text-decoration: line-through; }
@supports (overflow-anchor: auto) {
  section { content-visibility: auto; contain-intrinsic-height: auto 12em; }
}
`;
