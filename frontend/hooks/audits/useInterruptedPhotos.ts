import { useToast } from '@prumo/ui/feedback/Toast';
import { useEffect } from 'react';
import { attachInterruptedPhotos } from '../../store/audits/photoThunks';
import { useAppNavigation } from '../useAppNavigation';
import { useAppDispatch } from '../useAppStore';
import { PHOTO_PROBLEMS } from './photoProblems';

/** When Android ended the app behind the camera, goes back to the item with its photo attached. */
export function useInterruptedPhotos() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();

  useEffect(() => {
    dispatch(attachInterruptedPhotos()).then(
      (interrupted) => {
        if (interrupted) navigation.navigate('AuditRun', interrupted.item);
        if (interrupted?.problem) toast(PHOTO_PROBLEMS[interrupted.problem], 'error');
      },
      () => toast(PHOTO_PROBLEMS['camera-failed'], 'error'),
    );
  }, [dispatch, navigation, toast]);
}
