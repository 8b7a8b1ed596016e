import type { Colors } from './colors';
import { CONTENT_WIDTH, RADIUS, SPACE } from './tokens';

const COLUMN_EM = 7.75;

// Past three columns a table scrolls sideways, where fitting it would leave one word to a line.
const TABLE_WIDTHS = [3, 4, 5, 6, 7]
  .map(
    (columns) =>
      `tbody:only-child:has(> tr > :nth-child(${columns})) { max-width: ${columns * COLUMN_EM}em; }`,
  )
  .join('\n');

/** A shade on the right edge, which a patch that scrolls with the cells covers at their end. */
const moreToTheRight = ({ page, divider }: Colors) =>
  `linear-gradient(${page}, ${page}) right / ${SPACE.xl}px no-repeat local,
  linear-gradient(to left, ${divider}, transparent) right / ${SPACE.xl}px no-repeat`;

/** The CSS of a page whose body is an NR's markup. Type is in em, so it follows the root's size. */
export const nrStylesheet = (colors: Colors) => `
html { background: ${colors.page}; color: ${colors.text}; scrollbar-color: ${colors.outline} transparent; -webkit-text-size-adjust: none; text-size-adjust: none; }
body { max-width: ${CONTENT_WIDTH}px; margin: 0 auto; padding: ${SPACE.lg}px; font: 1em/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
h1, h2, h3, h4 { margin: ${SPACE.xl}px 0 ${SPACE.sm}px; font-size: 1em; line-height: 1.3; }
h1, h2, h3, a { color: ${colors.primary}; }
h1 { margin: 0 0 ${SPACE.md}px; font-size: 1.25em; }
h2 { padding-top: ${SPACE.lg}px; border-top: 1px solid ${colors.divider}; font-size: 1.125em; }
p, ul, ol, pre, blockquote, table { margin: 0 0 ${SPACE.md}px; }
blockquote, .alinea { margin-left: ${SPACE.lg}px; }
.inciso { margin-left: ${2 * SPACE.lg}px; }
.alinea, .inciso { margin-bottom: ${SPACE.sm}px; }
.history, .contents { margin-bottom: ${SPACE.xs}px; }
.history + :not(.history, h2), .contents + :not(.contents, h2) { margin-top: ${SPACE.lg}px; }
.history, .figure-text { color: ${colors.muted}; font-size: 0.8125em; }
.contents, .figure, table { font-size: 0.875em; }
.figure { padding: ${SPACE.md}px; border: 1px dashed ${colors.outline}; border-radius: ${RADIUS.chip}px; background: ${colors.card}; }
del { color: ${colors.muted}; text-decoration-color: ${colors.error}; }
sup, sub { line-height: 0; }
pre, table { display: block; overflow-x: auto; }
table { padding-right: 1px; border-collapse: collapse; line-height: 1.35; background: ${moreToTheRight(colors)}; }
tbody:only-child { display: table; width: max-content; min-width: 100%; max-width: 100%; }
${TABLE_WIDTHS}
caption { padding-bottom: ${SPACE.xs}px; font-weight: bold; text-align: left; }
th, td { padding: 6px ${SPACE.sm}px; border: 1px solid ${colors.outline}; text-align: left; vertical-align: top; }
th { background: ${colors.pressed}; }
`;
