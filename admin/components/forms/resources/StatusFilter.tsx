import type { RecordStatus } from '@prumo/domain/dtos/resources';
import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { Row } from '@prumo/ui/layouts/Stack';
import { StyleSheet } from 'react-native';

const CHOICES: [RecordStatus, string][] = [
  ['all', 'Todos'],
  ['published', 'Publicados'],
  ['draft', 'Rascunhos'],
];

interface StatusFilterProps {
  value: RecordStatus;
  onChange: (status: RecordStatus) => void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps) {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label="Situação" style={styles.choices}>
      {CHOICES.map(([status, title]) => (
        <ChoiceCard
          key={status}
          title={title}
          selected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ choices: { flexShrink: 1 } });
