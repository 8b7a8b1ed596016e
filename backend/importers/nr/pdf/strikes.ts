import { groupBy } from '@prumo/domain/rules/groupBy';
import type { Drawing, Glyph, Shape } from './drawing';
import { enclose, heightOf, middleX, middleY, touches, widthOf } from './geometry';

/** How far from a letter's middle a strike may run, in font sizes. An underline is twice as far. */
const STRIKE_REACH = 0.18;

const isLevel = (rule: Shape) => widthOf(rule) > heightOf(rule);

function crosses(rule: Shape, glyph: Glyph): boolean {
  const [x, y, reach] = [middleX(glyph), middleY(glyph), glyph.size * STRIKE_REACH];
  const level = isLevel(rule);
  return glyph.turns % 2 === 0
    ? level && Math.abs(middleY(rule) - y) < reach && rule.left <= x && x <= rule.right
    : !level && Math.abs(middleX(rule) - x) < reach && rule.top <= y && y <= rule.bottom;
}

/** Text may overflow a border, which ends at a corner and not where the letters do. */
function isBorder(rule: Shape, crossed: Glyph[], rules: Shape[]): boolean {
  const lengthOf = isLevel(rule) ? widthOf : heightOf;
  if (Math.abs(lengthOf(rule) - lengthOf(enclose(crossed))) < 1) return false;
  const crosswise = rules.filter((other) => isLevel(other) !== isLevel(rule));
  const ends = [
    { ...rule, right: rule.left, bottom: rule.top },
    { ...rule, left: rule.right, top: rule.bottom },
  ];
  return ends.some((end) => crosswise.some((other) => touches(other, end, 1)));
}

/** Revoked wording is ordinary text in the file, with a line drawn through it. */
export function markStrikes({ glyphs, shapes }: Drawing) {
  const rules = shapes.filter(
    (shape) => shape.kind === 'rule' && Math.max(widthOf(shape), heightOf(shape)) >= 2,
  );
  // A table has thousands of rules, so each is tried only on the lines that it touches.
  const lines = [...groupBy(glyphs, ({ baseline }) => baseline).values()].map((letters) => ({
    letters,
    box: enclose(letters),
  }));
  for (const rule of rules) {
    const crossed = lines
      .filter(({ box }) => touches(box, rule))
      .flatMap(({ letters }) => letters.filter((glyph) => crosses(rule, glyph)));
    if (crossed.length === 0 || isBorder(rule, crossed, rules)) continue;
    for (const glyph of crossed) glyph.struck = true;
  }
}
