import type { RecordStatus } from '@prumo/domain/dtos/resources';
import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { Row } from '@prumo/ui/layouts/Stack';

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
    <Row gap="sm" role="radiogroup" aria-label="Situação">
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
