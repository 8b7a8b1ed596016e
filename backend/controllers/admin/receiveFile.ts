import { Refusal } from '@prumo/domain/dtos/errors';
import type { FastifyRequest } from 'fastify';

const MULTIPART_ENVELOPE_BYTES = 16 * 1024;

/** The bytes of a request's one file. An upload that announces too many is refused unread. */
export async function receiveFile(request: FastifyRequest, maxBytes: number, whenLarger: string) {
  const tooLarge = new Refusal('too_large', whenLarger);
  const announced = Number(request.headers['content-length']);
  if (announced > maxBytes + MULTIPART_ENVELOPE_BYTES) throw tooLarge;
  const bytes = await request
    .file({ limits: { fileSize: maxBytes } })
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
    });
  if (!bytes) throw new Refusal('invalid_request', 'O arquivo não chegou. Envie-o de novo.');
  return bytes;
}
