import type { Lesson } from '@prumo/domain/models/study';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { CourseTags } from '../../components/cards/study/CourseTags';
import { WithdrawnPage } from '../../components/layouts/study/WithdrawnPage';
import { useCourse } from '../../hooks/study/useCourse';
import type { ScreenProps } from '../../hooks/useAppNavigation';

const LOCKED = { icon: 'lock-outline', tone: 'warning', note: 'Só com o Premium' } as const;
const VIDEO = { icon: 'play-circle-outline', tone: 'primary', note: 'Texto e vídeo' } as const;
const TEXT = { icon: 'text-box-outline', tone: 'primary', note: 'Texto' } as const;

export function CourseScreen({ route, navigation }: ScreenProps<'Course'>) {
  const { courseId } = route.params;
  const { load, course, locked } = useCourse(courseId);
  if (!course) return <WithdrawnPage load={load} />;

  function renderLesson({ id: lessonId, title, videoUrl }: Lesson, index: number) {
    const kind = videoUrl ? VIDEO : TEXT;
    const { note, ...avatar } = locked ? LOCKED : kind;
    return (
      <RowCard
        {...avatar}
        title={title}
        caption={`Aula ${index + 1} · ${note}`}
        onPress={() => navigation.navigate(locked ? 'Premium' : 'Lesson', { courseId, lessonId })}
      />
    );
  }

  return (
    <ListPage
      load={load}
      header={
        <>
          <PageTitle title={course.title} subtitle={course.summary} />
          <CourseTags course={course} locked={locked} />
        </>
      }
      items={course.lessons}
      keyOf={({ id }) => id}
      renderItem={renderLesson}
    />
  );
}
