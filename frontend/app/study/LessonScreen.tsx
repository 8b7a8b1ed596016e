import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Prose } from '@prumo/ui/layouts/Prose';
import { WithdrawnPage } from '../../components/layouts/study/WithdrawnPage';
import { useCourse } from '../../hooks/study/useCourse';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useOutsideApps } from '../../hooks/useOutsideApps';

export function LessonScreen({ route: { params }, navigation }: ScreenProps<'Lesson'>) {
  const { load, course, locked } = useCourse(params.courseId);
  const { openLink } = useOutsideApps();
  const lesson = course?.lessons.find(({ id }) => id === params.lessonId);
  if (!course || !lesson) return <WithdrawnPage load={load} />;

  const { videoUrl } = lesson;
  const number = course.lessons.indexOf(lesson) + 1;
  const next = course.lessons[number];
  const title = (
    <PageTitle
      title={lesson.title}
      subtitle={`Aula ${number} de ${course.lessons.length} · ${course.title}`}
    />
  );

  if (locked) {
    return (
      <Page>
        {title}
        <EmptyState
          icon="lock-outline"
          title="Esta aula é para assinantes"
          message="Assine ou renove o Premium para continuar."
          action={{ label: 'Ver o Premium', onPress: () => navigation.replace('Premium', params) }}
        />
      </Page>
    );
  }
  return (
    <>
      <Page key={lesson.id}>
        {title}
        {videoUrl && (
          <Button
            variant="outlined"
            icon="play-circle-outline"
            label="Assistir ao vídeo"
            onPress={() => openLink(videoUrl)}
          />
        )}
        <Prose text={lesson.body} />
      </Page>
      <BottomBar>
        {next ? (
          <Button
            label="Próxima aula"
            onPress={() => navigation.setParams({ lessonId: next.id })}
          />
        ) : (
          <Button variant="outlined" label="Voltar ao curso" onPress={navigation.goBack} />
        )}
      </BottomBar>
    </>
  );
}
