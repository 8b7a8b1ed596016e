import { type Nr, nrSchema } from '@prumo/domain/models/nr';
import { type FileStore, FOLDERS } from '../fileStore';
import type { ServerClient } from '../serverClient';
import { readStored, writeStored } from '../storedJson';

const textPath = (nrId: string) => `${FOLDERS.nrs}/${nrId}.json`;

/** The text on this phone, or null. A damaged file is as good as none. */
export const readNrText = (files: FileStore, nrId: string) =>
  readStored(files, textPath(nrId), nrSchema).catch(() => null);

/** Keeps the facts with the body, so that an old summary is never labelled as the official text. */
export const writeNrText = (files: FileStore, nr: Nr) => writeStored(files, textPath(nr.id), nr);

/** The server's text, or null when anything else comes back, or nothing does. */
export const fetchNrText = (server: ServerClient, nrId: string) =>
  server
    .get(`/nrs/${nrId}`)
    .then(({ body }) => nrSchema.parse(body))
    .catch(() => null);
