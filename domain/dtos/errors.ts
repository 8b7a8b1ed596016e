import { z } from 'zod';

/** Every refusal the server can give: its stable code, HTTP status and default message. */
export const ERRORS = {
  invalid_request: [400, 'Os dados enviados são inválidos.'],
  invalid_option: [400, 'Este tema não faz parte da enquete.'],
  invalid_credentials: [401, 'Usuário ou senha incorretos.'],
  unauthenticated: [401, 'Entre novamente para continuar.'],
  forbidden_origin: [403, 'Este pedido não partiu do painel do Prumo.'],
  not_found: [404, 'Registro não encontrado.'],
  already_voted: [409, 'Já votado'],
  duplicate: [409, 'Já existe um registro igual a este.'],
  edit_conflict: [409, 'Outra pessoa alterou este registro. Recarregue para ver a versão atual.'],
  not_allowed: [409, 'Esta alteração não é permitida.'],
  poll_closed: [410, 'Esta enquete já foi encerrada.'],
  too_large: [413, 'O envio passa do tamanho permitido.'],
  invalid_file: [422, 'Não foi possível ler o arquivo.'],
  rate_limited: [429, 'Muitas tentativas. Aguarde um pouco e tente de novo.'],
  internal: [500, 'Algo deu errado no servidor.'],
  database_unavailable: [503, 'O serviço está indisponível. Tente de novo em instantes.'],
  ca_base_unavailable: [503, 'A base de CAs está indisponível no momento.'],
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const errorReplySchema = z.looseObject({ code: z.string(), message: z.string() });

/** A refusal whose message is fit to show. `extra` goes into the reply beside the code. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code][1],
    readonly extra: Record<string, unknown> = {},
  ) {
    super(message);
    this.status = ERRORS[code][0];
  }
}
