import { formatBytes } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { getDocumentAsync } from 'expo-document-picker';
import { StyleSheet } from 'react-native';

interface FilePickerProps {
  label: string;
  /** Media types or endings that the browser's dialog offers first. */
  types?: string[];
  file: File | undefined;
  disabled?: boolean;
  onChange: (file: File | undefined) => void;
}

/** A tall dashed button, replaced by the file's name and size once one is chosen. */
export function FilePicker({ label, types, file, disabled, onChange }: FilePickerProps) {
  async function pick() {
    const { assets } = await getDocumentAsync({ type: types, base64: false });
    onChange(assets?.[0]?.file);
  }

  if (file) {
    const removeButton = (
      <IconButton
        icon="close"
        label="Remover o arquivo"
        disabled={disabled}
        onPress={() => onChange(undefined)}
      />
    );
    return (
      <RowCard
        icon="file-outline"
        title={file.name}
        caption={formatBytes(file.size)}
        trailing={removeButton}
      />
    );
  }
  return (
    <Card fill="page" border="primary" onPress={pick} style={styles.button}>
      <Icon name="cloud-upload-outline" size={40} color="primary" />
      <AppText variant="title" color="primary" centered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 140, alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed' },
});
