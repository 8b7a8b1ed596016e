import { Button } from '@prumo/ui/fields/Button';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useNews } from '../../../hooks/fieldwork/usePagedList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CardFallback } from '../../cards/CardFallback';
import { NewsCard } from '../../cards/fieldwork/NewsCard';

const SHOWN = 3;

export function LatestNews() {
  const navigation = useAppNavigation();
  const { load, items } = useNews();
  if (!items?.length) {
    return (
      <CardFallback
        load={load}
        icon="newspaper-variant-outline"
        title="Notícias"
        emptyMessage="Nenhuma notícia por enquanto."
      />
    );
  }
  return (
    <Stack>
      <GroupHeader title="Notícias" />
      {items.slice(0, SHOWN).map((news) => (
        <NewsCard key={news.id} news={news} brief />
      ))}
      <Button
        variant="outlined"
        label="Ver todas as notícias"
        onPress={() => navigation.navigate('News')}
      />
    </Stack>
  );
}
