import { readWording } from './markup/readWording';

const LONGEST_SUMMARY = 500;

/** References such as "35.4.5", "Anexo II 3.1" or "Glossário", in the order of the text. */
interface MarkupChange {
  added: string[];
  changed: string[];
  removed: string[];
}

/** Compares two texts of an NR item by item, strikes included and layout aside. */
export function compareMarkup(before: string, after: string): MarkupChange {
  const [old, current] = [readWording(before), readWording(after)];
  const references = [...current.keys()];
  return {
    added: references.filter((reference) => !old.has(reference)),
    changed: references.filter(
      (reference) => old.has(reference) && old.get(reference) !== current.get(reference),
    ),
    removed: [...old.keys()].filter((reference) => !current.has(reference)),
  };
}

/** Drafts an alert: "Incluído 35.4.5; alterado 35.4.2.1". Null when nothing changed. */
export function summarizeChange(change: MarkupChange): string | null {
  // No reference is shorter than a few characters, so more than this many never fit.
  let named = LONGEST_SUMMARY / 5;
  while (named > 1 && describe(change, named).length > LONGEST_SUMMARY) named--;
  return describe(change, named).slice(0, LONGEST_SUMMARY) || null;
}

/** Names the first few references of each kind of change and counts the rest. */
function describe({ added, changed, removed }: MarkupChange, named: number): string {
  const summary = Object.entries({ incluído: added, alterado: changed, excluído: removed })
    .filter(([, references]) => references.length > 0)
    .map(([verb, references]) => {
      const plural = references.length > 1 ? 's' : '';
      const rest = references.length > named ? ` e mais ${references.length - named}` : '';
      return `${verb}${plural} ${references.slice(0, named).join(', ')}${rest}`;
    })
    .join('; ');
  return summary.charAt(0).toUpperCase() + summary.slice(1);
}
