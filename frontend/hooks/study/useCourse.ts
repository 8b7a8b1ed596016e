import { COURSES } from '../../services/study/studySources';
import { useServerData } from '../useServerData';
import { usePremium } from './usePremium';

export function useCourse(courseId: string) {
  const load = useServerData(COURSES);
  const { locks } = usePremium();
  const course = load.data?.find(({ id }) => id === courseId);
  return { load, course, locked: course !== undefined && locks(course) };
}
