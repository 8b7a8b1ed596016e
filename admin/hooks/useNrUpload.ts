import { Refusal } from '@prumo/domain/dtos/errors';
import {
  NR_PDF_MAX_BYTES,
  NR_PDF_TOO_LARGE,
  type NrUpload,
  nrUploadSchema,
} from '@prumo/domain/dtos/nrEditing';
import { useState } from 'react';
import { useAttempt } from './useAttempt';
import { useServerWrite } from './useServerWrite';

/** Sends a PDF to be read. Nothing is published yet. */
export function useNrUpload() {
  const write = useServerWrite();
  const { attempt, busy, failure, clearFailure } = useAttempt();
  const [file, setFile] = useState<File>();
  const [upload, setUpload] = useState<NrUpload>();

  function choose(next: File | undefined) {
    setFile(next);
    setUpload(undefined);
    clearFailure();
  }

  async function read(pdf: File) {
    if (pdf.size > NR_PDF_MAX_BYTES) throw new Refusal('too_large', NR_PDF_TOO_LARGE);
    const form = new FormData();
    form.append('file', pdf);
    setUpload(nrUploadSchema.parse(await write('POST', '/nr-uploads', form)));
  }

  return { file, choose, send: () => file && attempt(() => read(file)), busy, failure, upload };
}
