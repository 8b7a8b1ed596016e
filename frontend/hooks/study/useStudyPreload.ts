import { useEffect } from 'react';
import { BOOKS, COURSES, QUESTIONS, TERMS, TIPS } from '../../services/study/studySources';
import { queries } from '../../store/queries';
import { revalidate } from '../../store/serverQueries';
import { useAppDispatch } from '../useAppStore';

const TURN_MS = 500;

/** Loads every list for use offline: one at a time, and never while a screen waits for its own data. */
export function useStudyPreload() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const waiting = [QUESTIONS, TERMS, TIPS, COURSES, BOOKS];
    const turns = setInterval(() => {
      if (dispatch(queries.util.getRunningQueriesThunk()).length > 0) return;
      const source = waiting.shift();
      if (source) void dispatch(revalidate(source));
      else clearInterval(turns);
    }, TURN_MS);
    return () => clearInterval(turns);
  }, [dispatch]);
}
