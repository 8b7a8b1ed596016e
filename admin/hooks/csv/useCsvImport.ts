import {
  CSV_MAX_BYTES,
  CSV_TOO_LARGE,
  type CsvOutcome,
  csvOutcomeSchema,
  type CsvPreview,
  csvPreviewSchema,
  type CsvResource,
} from '@prumo/domain/dtos/csvImport';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { asFailure, type Failure } from '../../services/serverClient';
import { useAttempt } from '../useAttempt';
import { useServerWrite } from '../useServerWrite';

const TYPING_PAUSE_MS = 250;
const TOO_LARGE: Failure = { code: 'too_large', message: CSV_TOO_LARGE };

export type CsvOptions = Record<string, string>;

interface Reading {
  file: File;
  query: string;
  preview?: CsvPreview;
  refusal?: Failure;
}

/** Previews the chosen file, again whenever the options change, and saves it when asked. */
export function useCsvImport(resource: CsvResource, previewOptions: CsvOptions = {}) {
  const write = useServerWrite();
  const saving = useAttempt();
  const [file, setFile] = useState<File>();
  const [lastReading, setReading] = useState<Reading>();
  const query = String(new URLSearchParams(previewOptions));
  const reading = lastReading?.file === file ? lastReading : undefined;
  const waiting = file !== undefined && reading?.query !== query;

  // Read once, so that what is saved is what was previewed even if the file changes on disk.
  const bytes = useMemo(() => file?.slice(0, CSV_MAX_BYTES).arrayBuffer(), [file]);

  async function upload(path: string) {
    const form = new FormData();
    form.append('file', new Blob([(await bytes) ?? '']));
    return write('POST', `/csv/${resource}${path}`, form);
  }

  const read = useEffectEvent(async ({ size }: File) => {
    if (size > CSV_MAX_BYTES) return { refusal: TOO_LARGE };
    try {
      return { preview: csvPreviewSchema.parse(await upload(`/preview?${query}`)) };
    } catch (error) {
      return { refusal: asFailure(error) };
    }
  });

  useEffect(() => {
    if (!waiting) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const result = await read(file);
      if (wanted) setReading({ file, query, ...result });
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [waiting, file, query]);

  function chooseFile(chosen: File | undefined) {
    saving.clearFailure();
    setFile(chosen);
  }

  const save = (options: CsvOptions, onSaved: (outcome: CsvOutcome) => void) =>
    saving.attempt(async () => {
      onSaved(csvOutcomeSchema.parse(await upload(`?${new URLSearchParams(options)}`)));
    });

  return {
    resource,
    file,
    chooseFile,
    waiting,
    preview: reading?.preview,
    refusal: reading?.refusal,
    readAgain: () => setReading(undefined),
    save,
    saving: saving.busy,
    saveFailure: saving.failure,
  };
}

export type CsvImport = ReturnType<typeof useCsvImport>;
