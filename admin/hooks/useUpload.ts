import { Refusal } from '@prumo/domain/dtos/errors';
import { useState } from 'react';
import type { z } from 'zod';
import { useAttempt } from './useAttempt';
import { useServerWrite } from './useServerWrite';

interface SizeLimit {
  maxBytes: number;
  whenLarger: string;
}

/** Holds a chosen file, sends it, and keeps the server's reply until another is chosen. */
export function useUpload<Reply>(path: string, schema: z.ZodType<Reply>, limit: SizeLimit) {
  const write = useServerWrite();
  const { attempt, busy, failure, clearFailure } = useAttempt();
  const [file, setFile] = useState<File>();
  const [upload, setUpload] = useState<Reply>();

  function choose(next: File | undefined) {
    setFile(next);
    setUpload(undefined);
    clearFailure();
  }

  async function post(chosen: File) {
    if (chosen.size > limit.maxBytes) throw new Refusal('too_large', limit.whenLarger);
    const form = new FormData();
    form.append('file', chosen);
    return schema.parse(await write('POST', path, form));
  }

  const send = () => file && attempt(() => post(file).then(setUpload));
  return { file, choose, send, post, busy, failure, upload };
}
