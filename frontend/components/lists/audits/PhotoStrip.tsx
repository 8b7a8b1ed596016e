import { Dialog } from '@prumo/ui/feedback/Dialog';
import { Button } from '@prumo/ui/fields/Button';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { RADIUS } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePhotoUriQuery } from '../../../store/audits/auditQueries';

interface PhotoProps {
  path: string;
  fit: 'cover' | 'contain';
}

function Photo({ path, fit }: PhotoProps) {
  const { currentData: uri, isFetching } = usePhotoUriQuery(path);
  return (
    <View style={[styles.frame, { backgroundColor: useColors().mutedContainer }]}>
      {uri ? (
        <Image
          accessibilityLabel="Foto do item"
          source={{ uri }}
          contentFit={fit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !isFetching && (
          <AppText variant="caption" color="muted" centered>
            Foto indisponível
          </AppText>
        )
      )}
    </View>
  );
}

interface PhotoStripProps {
  paths: string[];
  onRemove?: (path: string) => void;
}

/** Thumbnails that open large. Removal is offered there, where a stray thumb cannot reach it. */
export function PhotoStrip({ paths, onRemove }: PhotoStripProps) {
  const [opened, setOpened] = useState('');
  if (paths.length === 0) return null;

  const removeButton = onRemove && (
    <Button
      variant="outlined"
      destructive
      icon="delete-outline"
      label="Remover foto"
      onPress={() => onRemove(opened)}
    />
  );
  return (
    <Row gap="sm">
      {paths.map((path, index) => (
        <Pressable
          key={path}
          role="button"
          aria-label={`Abrir a foto ${index + 1}`}
          onPress={() => setOpened(path)}
          style={({ pressed }) => [styles.thumbnail, pressed && styles.pressed]}
        >
          <Photo path={path} fit="cover" />
        </Pressable>
      ))}
      {paths.includes(opened) && (
        <Dialog
          title={`Foto ${paths.indexOf(opened) + 1}`}
          actions={removeButton}
          onClose={() => setOpened('')}
        >
          <Photo path={opened} fit="contain" />
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  thumbnail: { flex: 1, maxWidth: 104 },
  pressed: { opacity: 0.7 },
});
