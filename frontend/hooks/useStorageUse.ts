import { useEffect, useState } from 'react';
import { type FileStore, FOLDERS } from '../services/fileStore';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

const KINDS = {
  'Auditorias, fotos e PDFs': [FOLDERS.audits, FOLDERS.auditFiles],
  NRs: [FOLDERS.nrs],
  Livros: [FOLDERS.books],
  'Conteúdo para uso sem sinal': [FOLDERS.serverCache],
  'Outros dados': [FOLDERS.state, FOLDERS.shared],
};

type StorageUse = { kind: string; bytes: number }[];

const sum = (sizes: number[]) => sizes.reduce((total, size) => total + size, 0);

async function measure(files: FileStore): Promise<StorageUse> {
  const kinds = await Promise.all(
    Object.entries(KINDS).map(async ([kind, folders]) => ({
      kind,
      bytes: sum(await Promise.all(folders.map((folder) => files.sizeOf(folder)))),
    })),
  );
  return [...kinds, { kind: 'Total', bytes: sum(kinds.map(({ bytes }) => bytes)) }];
}

/** The bytes stored by kind and then in all, or null when storage does not answer. */
export function useStorageUse() {
  const { files } = useServices();
  const [use, setUse] = useState<StorageUse | null>([]);
  // NRs are the one kind that can grow while the figures are on screen.
  const nrs = useAppSelector((state) => state.nrs.storedHashes);
  useEffect(() => void measure(files).then(setUse, () => setUse(null)), [files, nrs]);
  return use;
}
