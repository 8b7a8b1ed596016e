import type { Nr } from '@prumo/domain/models/nr';
import { Dialog } from '@prumo/ui/feedback/Dialog';
import { Button } from '@prumo/ui/fields/Button';
import { AppText } from '@prumo/ui/theme/AppText';
import { SPACE, TOUCH_TARGET } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useOutsideApps } from '../../../hooks/useOutsideApps';
import type { NrHeading } from '../../../services/nrs/readerPage';

interface NrContentsDialogProps {
  nr: Nr;
  headings: NrHeading[];
  onChoose: (position: number) => void;
  onClose: () => void;
}

export function NrContentsDialog({ nr, headings, onChoose, onClose }: NrContentsDialogProps) {
  const colors = useColors();
  const { openLink } = useOutsideApps();
  const source = (
    <View style={styles.source}>
      <Button
        variant="outlined"
        icon="open-in-new"
        label={nr.pdfUrl ? 'Abrir o PDF oficial' : 'Abrir o site do Ministério'}
        onPress={() => openLink(nr.pdfUrl ?? nr.pageUrl)}
      />
    </View>
  );
  return (
    <Dialog title="Índice" actions={source} onClose={onClose}>
      <AppText color="muted">Último ato: {nr.portaria}.</AppText>
      {headings.length === 0 && <AppText>Este texto não é dividido em capítulos.</AppText>}
      <View>
        {headings.map(({ nested, parts }, position) => (
          <Pressable
            key={position}
            role="button"
            onPress={() => onChoose(position)}
            style={({ pressed }) => [
              styles.row,
              nested && styles.nested,
              { borderColor: colors.divider },
              pressed && { backgroundColor: colors.pressed },
            ]}
          >
            <AppText variant={nested ? 'body' : 'label'}>
              {parts.map(({ text, struck }, index) => (
                <Text key={index} style={struck && styles.struck}>
                  {text}
                </Text>
              ))}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  nested: { paddingLeft: SPACE.lg },
  struck: { textDecorationLine: 'line-through' },
  source: { paddingTop: SPACE.md },
});
