import { useEffect } from 'react';
import { BOOKS, COURSES, QUESTIONS, TERMS, TIPS } from '../../services/study/studySources';
import { revalidate } from '../../store/serverQueries';
import type { AppThunk } from '../../store/store';
import { useAppDispatch } from '../useAppStore';

// One at a time, so that the list the user opens meanwhile does not queue behind the others.
const loadEveryList: AppThunk = async (dispatch) => {
  for (const source of [QUESTIONS, TERMS, TIPS, COURSES, BOOKS]) await dispatch(revalidate(source));
};

/** Loads the lists while the user reads the hub, so that each opens at once, and offline later. */
export function useStudyPreload() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadEveryList), [dispatch]);
}
