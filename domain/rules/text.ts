export const withoutAccents = (text: string) =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** The form in which texts are compared: no accents, case or extra spaces. */
export const foldText = (text: string) =>
  withoutAccents(text).toLowerCase().replace(/\s+/g, ' ').trim();

/** "1 item", "3 itens". */
export const countOf = (count: number, one: string, many: string) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** "a, b e c". */
export const listOf = (items: string[]) =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' e ');

let numberFormat: Intl.NumberFormat | undefined;

export const formatNumber = (value: number) =>
  (numberFormat ??= new Intl.NumberFormat('pt-BR')).format(value);

/** "12 kB", "3,4 MB". */
export const formatBytes = (bytes: number) =>
  bytes <= 999_000
    ? `${Math.ceil(bytes / 1000)} kB`
    : `${formatNumber(Math.round(bytes / 100_000) / 10)} MB`;
