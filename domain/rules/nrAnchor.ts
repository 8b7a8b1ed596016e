/**
 * The id of the block that a reference points to in an NR's markup.
 * `35.3.1 "b"` gives `item-35.3.1`, `Anexo II 3.1` gives `anexo-ii-3.1` and `Anexo II` gives `anexo-ii`.
 */
export function nrAnchor(reference: string): string {
  const words = reference.replace(/".*/, '').trim().toLowerCase().split(/\s+/);
  return (words[0] === 'anexo' ? words : ['item', ...words]).join('-');
}
