import { z } from 'zod';

const REQUIRED = 'Preencha este campo.';
const BAD_DATE = 'Informe uma data válida.';

z.config(z.locales.pt());

/** Text that a person types. PostgreSQL cannot store a NUL, so it is refused here. */
export const optionalText = (max: number) =>
  z
    .string(REQUIRED)
    .trim()
    .max(max, `Use no máximo ${max} caracteres.`)
    .refine((text) => !text.includes('\0'), 'O texto tem um caractere inválido.');

export const requiredText = (max: number) => optionalText(max).min(1, REQUIRED);

export function wholeNumber(min: number, max: number) {
  const message = `Informe um número inteiro de ${min} a ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const webUrl = requiredText(2000).pipe(
  z.url({ protocol: /^https?$/, error: 'Informe um endereço que comece com http:// ou https://.' }),
);

// Also catches a mistyped year, such as 0027.
const hasPlausibleYear = (value: string) => value >= '1900' && value < '2200';

export const isoDate = z.iso
  .date({ error: BAD_DATE, abort: true })
  .refine(hasPlausibleYear, BAD_DATE);

export const isoMonth = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Informe um mês válido.');

export const isoInstant = z.iso
  .datetime({ error: BAD_DATE, abort: true })
  .refine(hasPlausibleYear, BAD_DATE);

export const uuid = z.guid('Identificador inválido.');

export const nrId = z.string(REQUIRED).regex(/^NR-[1-9]\d?$/, 'Informe uma NR, como NR-35.');
