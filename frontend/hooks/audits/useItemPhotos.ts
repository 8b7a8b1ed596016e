import { MAX_PHOTOS } from '@prumo/domain/models/audit';
import { useToast } from '@prumo/ui/feedback/Toast';
import { useState } from 'react';
import type { PhotoSource } from '../../services/services';
import type { ItemAddress } from '../../store/audits/auditsSlice';
import { attachPhotos, removePhoto } from '../../store/audits/auditThunks';
import { useAppDispatch } from '../useAppStore';

const PROBLEMS = {
  'too-many': `Cada item aceita até ${MAX_PHOTOS} fotos.`,
  'not-an-image': 'O arquivo escolhido não pôde ser aberto como foto.',
  'not-saved': 'A foto não foi salva. Libere espaço no aparelho e tente de novo.',
};

export function useItemPhotos(item: ItemAddress) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [busySource, setBusySource] = useState<PhotoSource>();
  const [denied, setDenied] = useState(false);

  async function attach(source: PhotoSource) {
    setBusySource(source);
    const problem = await dispatch(attachPhotos(item, source));
    setBusySource(undefined);
    if (problem === 'denied') setDenied(true);
    else if (problem) toast(PROBLEMS[problem], 'error');
  }

  return {
    attach,
    remove: (path: string) => dispatch(removePhoto(item, path)),
    busySource,
    denied,
    dismissDenial: () => setDenied(false),
  };
}
