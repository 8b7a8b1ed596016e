import type { Colors } from './colors';
import { CONTENT_WIDTH, RADIUS, SPACE } from './tokens';

/**
 * The CSS of a page whose body is an NR's markup. Type is sized in em, so it follows the root's size.
 * A table of three columns or more takes the width that its cells need, and scrolls sideways.
 */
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
table { border-collapse: collapse; line-height: 1.35; }
tbody:only-child { display: table; min-width: 100%; }
tbody:only-child:has(> tr > :nth-child(3)) { width: max-content; }
caption { padding-bottom: ${SPACE.xs}px; font-weight: bold; text-align: left; }
th, td { padding: 6px ${SPACE.sm}px; border: 1px solid ${colors.outline}; text-align: left; vertical-align: top; }
tbody:has(> tr > :nth-child(3)) td { max-width: 15em; }
tbody:has(> tr > :nth-child(3)) th { max-width: 11em; }
th { background: ${colors.pressed}; }
`;
