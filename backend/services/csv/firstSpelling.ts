import { foldText } from '@prumo/domain/rules/text';

/** Gives each name as it was first spelled, so that "epi" joins "EPI" and opens no second group. */
export function firstSpelling() {
  const spellings = new Map<string, string>();
  return (name: string) => {
    const key = foldText(name);
    const spelling = spellings.get(key) ?? name;
    spellings.set(key, spelling);
    return spelling;
  };
}
