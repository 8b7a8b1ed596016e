import { CA_EXPORT_TOO_LARGE } from '@prumo/domain/dtos/caBase';
import { Refusal } from '@prumo/domain/dtos/errors';

export const tooLarge = () => new Refusal('too_large', CA_EXPORT_TOO_LARGE);

export const damagedArchive = () =>
  new Refusal(
    'invalid_file',
    'O arquivo compactado está incompleto ou danificado. Baixe-o de novo.',
  );

export const cutOff = (line: number) =>
  new Refusal(
    'invalid_file',
    `O arquivo está incompleto: termina no meio do registro da linha ${line}. Baixe-o de novo.`,
  );

export const notAnExport = (cause: string) =>
  new Refusal(
    'invalid_file',
    `Este arquivo não é a exportação de CAs do Ministério do Trabalho. ${cause}`,
  );
