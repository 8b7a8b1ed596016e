import type { Drawing, Glyph, Shape } from './drawing';
import { heightOf, middleX, middleY, widthOf } from './geometry';

/** How far from a letter's middle a strike may run, in font sizes. An underline is twice as far. */
const STRIKE_REACH = 0.18;

function crosses(rule: Shape, glyph: Glyph): boolean {
  const [x, y, reach] = [middleX(glyph), middleY(glyph), glyph.size * STRIKE_REACH];
  const level = widthOf(rule) > heightOf(rule);
  return glyph.turns % 2 === 0
    ? level && Math.abs(middleY(rule) - y) < reach && rule.left <= x && x <= rule.right
    : !level && Math.abs(middleX(rule) - x) < reach && rule.top <= y && y <= rule.bottom;
}

/** Revoked wording is ordinary text in the file, with a line drawn through it. */
export function markStrikes({ glyphs, shapes }: Drawing) {
  for (const rule of shapes) {
    if (rule.kind !== 'rule' || Math.max(widthOf(rule), heightOf(rule)) < 2) continue;
    for (const glyph of glyphs) glyph.struck ||= crosses(rule, glyph);
  }
}
