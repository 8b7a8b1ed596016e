import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { AppText } from '../theme/AppText';
import { SPACE } from '../theme/tokens';

export interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'error' : 'muted'}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.xs },
});
