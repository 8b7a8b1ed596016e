import type { Book } from '@prumo/domain/models/study';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

const TONES = ['primary', 'success', 'warning', 'muted'] as const;

/** A title always gets the same colour. */
function toneOf(title: string) {
  const sum = [...title].reduce((total, sign) => total + sign.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'primary';
}

interface BookCoverProps {
  book: Book;
}

/** Drawn from the title. The book's own picture covers the drawing if there is one and it loads. */
export function BookCover({ book: { title, coverUrl } }: BookCoverProps) {
  const colors = useColors();
  const tone = toneOf(title);
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: colors[tone] }]}>
      <View style={[styles.face, { backgroundColor: colors[`${tone}Container`] }]}>
        <AppText variant="captionBold" color={tone} numberOfLines={5} allowFontScaling={false}>
          {title}
        </AppText>
        <Icon name="hard-hat" size={20} color={tone} />
      </View>
      {coverUrl && (
        <Image alt="" source={coverUrl} recyclingKey={coverUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: 96, height: 132, borderRadius: RADIUS.field, overflow: 'hidden' },
  face: {
    flex: 1,
    justifyContent: 'space-between',
    marginLeft: 6,
    paddingHorizontal: 6,
    paddingVertical: SPACE.sm,
  },
});
