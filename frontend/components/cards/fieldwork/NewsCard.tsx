import type { News } from '@prumo/domain/models/fieldwork';
import { formatLocalDay } from '@prumo/domain/rules/dates';
import { Card } from '@prumo/ui/cards/Card';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { useOutsideApps } from '../../../hooks/useOutsideApps';

interface NewsCardProps {
  news: News;
  /** Leaves the summary out. */
  brief?: boolean;
}

export function NewsCard({ news, brief }: NewsCardProps) {
  const { openLink } = useOutsideApps();
  return (
    <Card accessibilityHint="Abre no navegador" onPress={() => openLink(news.url)}>
      <Row>
        <Stack gap="xs" grow>
          <AppText variant="captionBold" color="primary">
            {formatLocalDay(news.publishedAt)}
          </AppText>
          <AppText variant="title">{news.title}</AppText>
        </Stack>
        <Icon name="open-in-new" size={20} />
      </Row>
      {!brief && <AppText color="muted">{news.summary}</AppText>}
    </Card>
  );
}
