import { StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import { SPACE } from '../theme/tokens';
import { Row, Stack } from './Stack';

interface ProseProps {
  text: string;
}

function Line({ text }: ProseProps) {
  if (text.startsWith('# ')) {
    return (
      <AppText role="heading" aria-level={2} variant="title" color="primary" style={styles.heading}>
        {text.slice(2)}
      </AppText>
    );
  }
  if (text.startsWith('- ')) {
    return (
      <Row gap="sm" style={styles.bullet}>
        <AppText aria-hidden variant="reading" color="primary">
          •
        </AppText>
        <AppText variant="reading" style={styles.bulletText}>
          {text.slice(2)}
        </AppText>
      </Row>
    );
  }
  return <AppText variant="reading">{text}</AppText>;
}

/** Editors' long text: each line is a paragraph, "# " starts a subheading and "- " a bullet. */
export function Prose({ text }: ProseProps) {
  return (
    <Stack>
      {text.split(/\s*\n\s*/).map((line, index) => (
        <Line key={index} text={line} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.sm },
  bullet: { alignItems: 'flex-start' },
  bulletText: { flex: 1 },
});
