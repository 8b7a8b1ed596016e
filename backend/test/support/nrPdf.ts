import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export type Pdf = InstanceType<typeof PDFDocument>;

/**
 * A paragraph, or a function that draws anything else at `pdf.y`. As in the Ministry's files, a
 * paragraph's leading item number is bold. `**bold**`, `~~struck~~`, `^^raised^^` and `__lowered__`
 * style a passage, and `\n` wraps the line there, stretched to the margin.
 */
export type NrPdfBlock = string | ((pdf: Pdf) => void);

export interface NrPdfOptions {
  number?: number;
  title?: string;
  /** Set under the title: "(Vigência a partir de 01 de junho de 2027)". */
  titleNote?: string;
  /** Pairs of a portaria and its DOU date (dd/mm/yy), listed after that of 1978. */
  portarias?: [string, string][];
  body?: NrPdfBlock[];
  runningHeader?: string;
  footer?: string;
  password?: string;
}

const [LEFT, RIGHT, SIZE, LINE_HEIGHT] = [72, 523, 11, 14];
const STYLE_MARK = /(\*\*|~~|\^\^|__)/;

export const pageBreak: NrPdfBlock = (pdf) => pdf.addPage();

/** A small PDF that is laid out like the Ministry's NRs. */
export function makeNrPdf({
  number = 35,
  title = 'TRABALHO EM ALTURA',
  titleNote,
  portarias = [['Portaria MTE nº 765, de 15 de maio de 2025', '16/05/25']],
  body = [`${number}.1 **Objetivo**`, `${number}.1.1 Este é um texto de exemplo.`],
  runningHeader = '',
  footer = 'Este texto não substitui o publicado no DOU',
  password,
}: NrPdfOptions = {}): Promise<Buffer> {
  return makePdf(
    (pdf) => {
      writeParagraph(pdf, `**NR ${number} - ${title}**`);
      if (titleNote) writeParagraph(pdf, titleNote);
      const history = [
        ['Publicação', 'D.O.U.'],
        ['Portaria MTb nº 3.214, de 08 de junho de 1978', '06/07/78'],
        ['Alterações/Atualizações', 'D.O.U.'],
      ];
      columns([LEFT, 460], [...history, ...portarias])(pdf);
      for (const block of body) {
        if (typeof block === 'string') writeParagraph(pdf, block);
        else block(pdf.font('Helvetica', SIZE));
      }
      for (let index = 0; index < pdf.bufferedPageRange().count; index++) {
        const { height } = pdf.font('Helvetica', 9).switchToPage(index);
        put(pdf, runningHeader, LEFT, 30);
        put(pdf, footer, LEFT, height - 50);
        put(pdf, String(index + 1), RIGHT, height - 50);
      }
    },
    { userPassword: password },
  );
}

/** Any other PDF, such as one that is not an NR. */
export function makePdf(draw: (pdf: Pdf) => void, options: object = {}): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', bufferPages: true, tagged: true, ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** Rows of text that is set at the given x positions, with no borders and no tags. */
export const columns = (lefts: number[], rows: string[][]) => (pdf: Pdf) => {
  pdf.font('Helvetica', SIZE);
  for (const row of rows) {
    const y = nextLine(pdf);
    row.forEach((text, index) => put(pdf, text, lefts[index] ?? LEFT, y));
  }
  pdf.y += LINE_HEIGHT;
};

/** Sets text at a place, and leaves the cursor where it was. */
export function put(pdf: Pdf, text: string, left: number, baseline: number) {
  const { x, y } = pdf;
  pdf.text(text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
  Object.assign(pdf, { x, y });
}

function nextLine(pdf: Pdf): number {
  if (pdf.y + LINE_HEIGHT > pdf.page.maxY()) pdf.addPage();
  return (pdf.y += LINE_HEIGHT);
}

interface Piece {
  text: string;
  marks: Set<string>;
  width: number;
}

const withFont = (pdf: Pdf, marks: Set<string>) =>
  pdf.font(
    marks.has('**') ? 'Helvetica-Bold' : 'Helvetica',
    marks.has('^^') || marks.has('__') ? SIZE * 0.65 : SIZE,
  );

const widthOf = (pieces: Piece[]) => pieces.reduce((sum, { width }) => sum + width, 0);

function writeParagraph(pdf: Pdf, paragraph: string) {
  const marks = new Set<string>();
  const readWord = (word: string) =>
    word.split(STYLE_MARK).flatMap((text): Piece[] => {
      if (!STYLE_MARK.test(text)) {
        return [{ text, marks: new Set(marks), width: withFont(pdf, marks).widthOfString(text) }];
      }
      if (!marks.delete(text)) marks.add(text);
      return [];
    });

  const parts = paragraph.replace(/^(~~)?(\d+\.[\d.]*)/, '$1**$2**').split('\n');
  parts.forEach((part, index) => {
    let line: Piece[][] = [];
    for (const word of part.split(/(?<= )/).map(readWord)) {
      if (widthOf([...line.flat(), ...word]) > RIGHT - LEFT) {
        writeLine(pdf, line, true);
        line = [];
      }
      line.push(word);
    }
    writeLine(pdf, line, index < parts.length - 1);
  });
  pdf.y += LINE_HEIGHT;
}

function writeLine(pdf: Pdf, words: Piece[][], justified: boolean) {
  const y = nextLine(pdf);
  const stretch = justified ? (RIGHT - LEFT - widthOf(words.flat())) / (words.length - 1 || 1) : 0;
  let x = LEFT;
  for (const word of words) {
    for (const { text, marks, width } of word.filter((piece) => piece.text)) {
      const rise = marks.has('^^') ? 4 : marks.has('__') ? -2 : 0;
      put(withFont(pdf, marks), text, x, y - rise);
      if (marks.has('~~')) pdf.rect(x, y - 3.4, width, 0.6).fill();
      x += width;
    }
    x += stretch;
  }
}
