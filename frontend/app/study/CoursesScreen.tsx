import { Card } from '@prumo/ui/cards/Card';
import { IconAvatar } from '@prumo/ui/cards/IconAvatar';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { CourseTags } from '../../components/cards/study/CourseTags';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { usePremium } from '../../hooks/study/usePremium';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useServerData } from '../../hooks/useServerData';
import { COURSES } from '../../services/study/studySources';

export function CoursesScreen({ navigation }: ScreenProps<'Courses'>) {
  const load = useServerData(COURSES);
  const { locks } = usePremium();
  return (
    <ListPage
      load={load}
      header={<PageTitle title="Cursos" subtitle="Aprenda um assunto aula por aula." />}
      items={load.data}
      keyOf={({ id }) => id}
      renderItem={(course) => (
        <Card onPress={() => navigation.navigate('Course', { courseId: course.id })}>
          <Row>
            <IconAvatar icon="school-outline" />
            <Stack grow>
              <AppText variant="title">{course.title}</AppText>
            </Stack>
            <Icon name="chevron-right" />
          </Row>
          {course.summary ? (
            <AppText color="muted" numberOfLines={3}>
              {course.summary}
            </AppText>
          ) : null}
          <CourseTags course={course} locked={locks(course)} />
        </Card>
      )}
      empty={<NothingPublished icon="school-outline" title="Nenhum curso publicado" load={load} />}
    />
  );
}
