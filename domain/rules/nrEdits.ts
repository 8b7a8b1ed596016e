import type { NrEdit } from '../dtos/nrEditing';

/** `newer`, with each entry that was typed, changed or removed since `opened`. */
function carry<Entries extends object>(typed: Entries, opened: Entries, newer: Entries): Entries {
  const carried = { ...newer };
  for (const key of Object.keys({ ...opened, ...typed }) as (keyof Entries)[]) {
    if (!(key in typed)) delete carried[key];
    else if (typed[key] !== opened[key]) carried[key] = typed[key];
  }
  return carried;
}

/** Moves what an editor typed on to a newer reading of the same file. */
export const carryNrEdit = (typed: NrEdit, opened: NrEdit, newer: NrEdit): NrEdit => ({
  ...carry(typed, opened, newer),
  corrections: carry(typed.corrections, opened.corrections, newer.corrections),
});
