import { groupBy } from '@prumo/domain/rules/groupBy';
import type { Drawing, Glyph, Shape } from '../pdf/drawing';
import { holdsMiddleOf } from '../pdf/geometry';
import { hasInk } from './lines';

/**
 * What is left to read on a page. Tables and figures take their share and the rest becomes lines,
 * so no text is lost or read twice.
 */
export class Pool {
  private readonly taken = new Set<Glyph | Shape>();
  private readonly glyphsById;
  private readonly shapesById;

  constructor(private readonly drawing: Drawing) {
    this.glyphsById = groupBy(drawing.glyphs, ({ contentId }) => contentId);
    this.shapesById = groupBy(drawing.shapes, ({ contentId }) => contentId);
  }

  /** A paragraph that is wholly clipped away does not show, and would garble the line over it. */
  get glyphs(): Glyph[] {
    const isClipped = (ink: Glyph[]) =>
      ink.length > 0 && !ink.some((glyph) => holdsMiddleOf(glyph.clip, glyph));
    return [...this.glyphsById.values()]
      .filter((paragraph) => !isClipped(paragraph.filter(hasInk)))
      .flatMap((paragraph) => this.untaken(paragraph));
  }

  get shapes(): Shape[] {
    return this.untaken(this.drawing.shapes);
  }

  glyphsOf(contentIds: number[]): Glyph[] {
    return this.untaken(contentIds.flatMap((id) => this.glyphsById.get(id) ?? []));
  }

  shapesOf(contentIds: number[]): Shape[] {
    return this.untaken(contentIds.flatMap((id) => this.shapesById.get(id) ?? []));
  }

  take<Mark extends Glyph | Shape>(marks: Mark[]): Mark[] {
    for (const mark of marks) this.taken.add(mark);
    return marks;
  }

  private untaken<Mark extends Glyph | Shape>(marks: Mark[]): Mark[] {
    return marks.filter((mark) => !this.taken.has(mark));
  }
}
