import { useToast } from '@prumo/ui/feedback/Toast';
import { useState } from 'react';
import type { PhotoSource } from '../../services/photos';
import type { ItemAddress } from '../../store/audits/auditsSlice';
import { attachPhotos, removePhoto } from '../../store/audits/photoThunks';
import { useAppDispatch } from '../useAppStore';
import { PHOTO_PROBLEMS } from './photoProblems';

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
    else if (problem) toast(PHOTO_PROBLEMS[problem], 'error');
  }

  return {
    attach,
    remove: (path: string) => dispatch(removePhoto(item, path)),
    busySource,
    denied,
    dismissDenial: () => setDenied(false),
  };
}
