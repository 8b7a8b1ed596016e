import { foldText } from './text';

interface Facet<Item> {
  /** The same for every spelling of the label: "CESGRANRIO" and "Cesgranrio" are one board. */
  value: string;
  label: string;
  items: Item[];
}

// Padded, "NR-4" comes before "NR-10".
const facetValue = (label: string) =>
  foldText(label).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

function facetsOf<Field extends string, Item extends Record<Field, string>>(
  items: readonly Item[],
  field: Field,
) {
  const byValue = new Map<string, Facet<Item>>();
  const values = new Map<string, string>();
  for (const item of items) {
    const label = item[field];
    const value = values.get(label) ?? facetValue(label);
    const facet = byValue.get(value) ?? { value, label, items: [] };
    facet.items.push(item);
    values.set(label, value);
    byValue.set(value, facet);
  }
  return [...byValue.values()].sort((a, b) => (a.value < b.value ? -1 : 1));
}

export interface Narrowing<Item> {
  /** What can be chosen, from A to Z. */
  facets: Facet<Item>[];
  /** The choice in force, or '' for all. */
  value: string;
  items: readonly Item[];
}

/** Keeps the items whose field has the chosen value. A choice that none has counts as no choice. */
export function narrowBy<Field extends string, Item extends Record<Field, string>>(
  items: readonly Item[],
  field: Field,
  choice: string,
): Narrowing<Item> {
  const facets = facetsOf(items, field);
  const chosen = facets.find(({ value }) => value === choice);
  return { facets, value: chosen?.value ?? '', items: chosen?.items ?? items };
}
