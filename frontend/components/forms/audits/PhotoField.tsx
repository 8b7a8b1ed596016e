import { MAX_PHOTOS } from '@prumo/domain/models/audit';
import { ConfirmDialog } from '@prumo/ui/feedback/ConfirmDialog';
import { Button, ButtonRow } from '@prumo/ui/fields/Button';
import { Linking } from 'react-native';
import { useItemPhotos } from '../../../hooks/audits/useItemPhotos';
import type { ItemAddress } from '../../../store/audits/auditsSlice';
import { PhotoStrip } from '../../lists/audits/PhotoStrip';

const SOURCES = [
  { source: 'camera', label: 'Câmera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Galeria', icon: 'image-outline' },
] as const;

interface PhotoFieldProps {
  item: ItemAddress;
  paths: string[];
}

export function PhotoField({ item, paths }: PhotoFieldProps) {
  const { attach, remove, busySource, denied, dismissDenial } = useItemPhotos(item);

  function openSettings() {
    dismissDenial();
    void Linking.openSettings();
  }

  return (
    <>
      <PhotoStrip paths={paths} onRemove={remove} />
      {paths.length < MAX_PHOTOS && (
        <ButtonRow>
          {SOURCES.map(({ source, ...button }) => (
            <Button
              key={source}
              {...button}
              variant="outlined"
              busy={busySource === source}
              disabled={busySource && busySource !== source}
              onPress={() => attach(source)}
            />
          ))}
        </ButtonRow>
      )}
      {denied && (
        <ConfirmDialog
          title="Sem acesso à câmera"
          consequence="Para fotografar, permita que o Prumo use a câmera nos ajustes do aparelho. Você pode seguir com a auditoria sem fotos."
          cancelLabel="Continuar sem foto"
          confirm={{ label: 'Abrir ajustes', onPress: openSettings }}
          onCancel={dismissDenial}
        />
      )}
    </>
  );
}
