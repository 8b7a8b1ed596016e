import { Refusal } from '@prumo/domain/dtos/errors';
import type { FastifyRequest } from 'fastify';

const MULTIPART_ENVELOPE_BYTES = 16 * 1024;

type Take<File> = (request: FastifyRequest, maxBytes: number) => Promise<File | undefined>;

/** An upload that announces too many bytes is refused unread. */
function withSizeLimit<File>(take: Take<File>) {
  return async (request: FastifyRequest, maxBytes: number, whenLarger: string) => {
    const tooLarge = new Refusal('too_large', whenLarger);
    const announced = Number(request.headers['content-length']);
    if (announced > maxBytes + MULTIPART_ENVELOPE_BYTES) throw tooLarge;
    const file = await take(request, maxBytes).catch((error: unknown) => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
    });
    if (!file) throw new Refusal('invalid_request', 'O arquivo não chegou. Envie-o de novo.');
    return file;
  };
}

/** The bytes of a request's one file. */
export const receiveFile = withSizeLimit(async (request, fileSize) =>
  (await request.file({ limits: { fileSize } }))?.toBuffer(),
);

/** The path of a request's one file, which is deleted when the request ends. */
export const receiveFileOnDisk = withSizeLimit(
  async (request, fileSize) =>
    (await request.saveRequestFiles({ limits: { fileSize, files: 1 } })).files[0]?.filepath,
);
