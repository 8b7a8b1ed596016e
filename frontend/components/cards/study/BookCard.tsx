import type { Book } from '@prumo/domain/models/study';
import { formatBytes } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Meter } from '@prumo/ui/feedback/Meter';
import { Spinner } from '@prumo/ui/feedback/Spinner';
import { Button } from '@prumo/ui/fields/Button';
import { DeleteButton } from '@prumo/ui/fields/DeleteButton';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { StyleSheet } from 'react-native';
import { useBook } from '../../../hooks/study/useBook';
import type { DownloadProgress } from '../../../services/downloader';
import { BookCover } from './BookCover';

function Progress({ bytesWritten, totalBytes }: DownloadProgress) {
  const received = `Baixando: ${formatBytes(bytesWritten)}`;
  const sizeKnown = totalBytes > 0 && totalBytes >= bytesWritten;
  return (
    <>
      {!sizeKnown && <Spinner size="small" />}
      <Stack gap="xs" grow>
        <AppText variant="label">
          {sizeKnown ? `${received} de ${formatBytes(totalBytes)}` : received}
        </AppText>
        {sizeKnown && (
          <Meter label="Download do livro" percent={(100 * bytesWritten) / totalBytes} />
        )}
      </Stack>
    </>
  );
}

interface BookCardProps {
  book: Book;
}

function Actions({ book }: BookCardProps) {
  const { stored, progress, download, cancel, open, remove } = useBook(book);
  if (stored) {
    return (
      <>
        <StatusChip icon="check" tone="success" label={`Baixado · ${formatBytes(stored.bytes)}`} />
        <Row gap="sm">
          <Stack grow>
            <Button
              icon="book-open-variant"
              label="Abrir"
              spokenLabel={`Abrir ${book.title}`}
              onPress={open}
            />
          </Stack>
          <DeleteButton
            label="Excluir do aparelho"
            subject={book.title}
            consequence="Para ler de novo, será preciso baixar o livro outra vez."
            onDelete={remove}
          />
        </Row>
      </>
    );
  }
  if (progress) {
    return (
      <Row gap="sm">
        <Progress {...progress} />
        <IconButton icon="close" label="Cancelar o download" onPress={cancel} />
      </Row>
    );
  }
  return (
    <Button
      variant="outlined"
      icon="download"
      label="Baixar"
      spokenLabel={`Baixar ${book.title}`}
      onPress={download}
    />
  );
}

export function BookCard({ book }: BookCardProps) {
  const credit = [book.authors, book.year].filter(Boolean).join(' · ');
  return (
    <Card>
      <Row style={styles.heading}>
        <BookCover book={book} />
        <Stack gap="xs" grow>
          <AppText variant="title">{book.title}</AppText>
          {credit ? (
            <AppText variant="caption" color="muted">
              {credit}
            </AppText>
          ) : null}
        </Stack>
      </Row>
      <AppText color="muted">{book.summary}</AppText>
      <Actions key={book.id} book={book} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start' } });
