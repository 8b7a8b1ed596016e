import { editorTaskSchema } from '@prumo/domain/dtos/editorTask';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { LoadFallback } from '@prumo/ui/feedback/LoadFallback';
import { Notice } from '@prumo/ui/feedback/Notice';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { z } from 'zod';
import { UsageStatistics } from '../../components/cards/UsageStatistics';
import { AREAS } from '../../components/navigation/areas';
import { openArea } from '../../components/navigation/pageHistory';
import type { PageProps } from '../../hooks/useAdminNavigation';
import { useServerData } from '../../hooks/useServerData';

const tasksSchema = z.array(editorTaskSchema);

export function HomePage({ navigation }: PageProps<'Home'>) {
  const tasks = useServerData('/tasks', tasksSchema);
  return (
    <Page>
      <PageTitle
        title="Início"
        subtitle="O que pede a sua atenção e como o app está sendo usado."
      />
      <GroupHeader title="A fazer" />
      <LoadFallback load={tasks}>
        <Stack>
          {tasks.data?.length === 0 && <Notice tone="success" message="Tudo em dia." />}
          {tasks.data?.map(({ area, message }) => (
            <RowCard
              key={message}
              icon={AREAS[area].icon}
              tone="warning"
              title={message}
              caption={AREAS[area].label}
              onPress={() => navigation.dispatch(openArea(AREAS[area]))}
            />
          ))}
        </Stack>
      </LoadFallback>
      <UsageStatistics />
    </Page>
  );
}
