import type { ItemNumber } from '../layout/markers';
import type { Division } from './headings';

const ROMAN_DIGITS: Record<string, number> = { I: 1, V: 5, X: 10 };

/** An annex's place in the order, or NaN where a letter names it. */
function ordinal(name: string): number {
  const label = name.split(' ')[1];
  if (!label) return Infinity;
  const digits = [...(/^[IVX]+/.exec(label)?.[0] ?? '')].map((digit) => ROMAN_DIGITS[digit] ?? 0);
  if (digits.length === 0) return parseInt(label);
  return digits.reduce(
    (sum, digit, at) => sum + (digit < (digits[at + 1] ?? 0) ? -digit : digit),
    0,
  );
}

/** Where in the NR the reading stands. Numbers restart in each annex, so references need it. */
export class Scope {
  private annex = '';
  private part = '';
  private hasGlossary = false;
  private inGlossary = false;
  private chapter = 0;
  /** Where a plain list has got to, since the last item. */
  private listed: number | undefined;

  constructor(private readonly nrNumber: number) {}

  get inBody() {
    return this.annex === '' && this.part === '';
  }

  reference(number = '') {
    return [this.annex, this.part, number].filter(Boolean).join(' ');
  }

  /** Whether a number opens an item, rather than counting a list such as a figure's legend. */
  opensItem({ value, depth, bold }: ItemNumber, next: ItemNumber | undefined): boolean {
    if (this.inBody) return value.startsWith(`${this.nrNumber}.`) || (bold && depth > 2);
    const first = parseInt(value);
    const isNextChapter =
      this.listed === undefined
        ? first > this.chapter
        : first === this.chapter + 1 && first !== this.listed + 1;
    const opens =
      depth > 1 || (!this.inGlossary && (bold || isNextChapter || next?.value === `${value}.1`));
    if (opens) this.chapter = first;
    this.listed = opens ? undefined : first;
    return opens;
  }

  enter({ kind, name }: Division): { reference: string; level: 2 | 3 } {
    this.chapter = 0;
    this.listed = undefined;
    this.inGlossary = kind === 'glossary';
    if (this.inGlossary) {
      const reference = this.hasGlossary ? this.reference(name) : name;
      this.hasGlossary = true;
      return { reference, level: 2 };
    }
    // An annex that goes back in the order, or is named by a letter, is part of the one before.
    const follows = this.annex === '' || ordinal(name) >= (ordinal(this.annex) || 0);
    const isLettered = Number.isNaN(ordinal(this.annex));
    if (kind === 'annex' && (follows || isLettered)) [this.annex, this.part] = [name, ''];
    else this.part = name;
    return { reference: this.reference(), level: this.annex && this.part ? 3 : 2 };
  }
}
