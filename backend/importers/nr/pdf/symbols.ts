// Word writes the characters of symbol fonts as U+F000 plus their code in the font.
const FIRST_SYMBOL = 0xf000;

/** Adobe's Symbol encoding, from code 0x20 and from code 0xA0. */
const SYMBOL_LOW =
  ' !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼';
const SYMBOL_HIGH =
  '€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…⏐⎯↵ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊⟨®©™∑⎛⎜⎝⎡⎢⎣⎧⎨⎩⎪ ⟩∫⌠⎮⌡⎞⎟⎠⎤⎥⎦⎫⎬⎭';

const WINGDINGS: Record<number, string> = {
  0x20: ' ',
  0x6c: '●',
  0x6e: '■',
  0x6f: '□',
  0x71: '❑',
  0x76: '❖',
  0x9f: '•',
  0xa7: '▪',
  0xa8: '◻',
  0xd8: '➢',
  0xe0: '→',
  0xfb: '✗',
  0xfc: '✓',
};

function fromSymbolFont(code: number, fontName: string): string | undefined {
  if (/dings/i.test(fontName)) return WINGDINGS[code];
  return code < 0xa0 ? SYMBOL_LOW[code - 0x20] : SYMBOL_HIGH[code - 0xa0];
}

/** What a glyph shows. An unknown symbol becomes U+FFFD, so that the editor sees the gap. */
export function readableText(unicode: string, fontName: string): string {
  return unicode
    .replace(
      /\p{Co}/gu,
      (sign) => fromSymbolFont(sign.charCodeAt(0) - FIRST_SYMBOL, fontName) ?? '\uFFFD',
    )
    .replace(/[\uFB00-\uFB06\u{1D400}-\u{1D7FF}]/gu, (styled) => styled.normalize('NFKC'))
    .replace(/[\u00AD\u2010\u2011]/g, '-')
    .replace(/[\s\p{Cc}]/gu, ' ');
}
