import type { Course } from '@prumo/domain/models/study';
import { countOf } from '@prumo/domain/rules/text';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Row } from '@prumo/ui/layouts/Stack';

const FREE = { icon: 'gift-outline', tone: 'success', label: 'Grátis' } as const;
const LOCKED = { icon: 'lock-outline', tone: 'warning', label: 'Pago' } as const;
const UNLOCKED = { icon: 'lock-open-variant-outline', label: 'Pago · liberado' } as const;

interface CourseTagsProps {
  course: Course;
  locked: boolean;
}

export function CourseTags({ course, locked }: CourseTagsProps) {
  const paid = locked ? LOCKED : UNLOCKED;
  return (
    <Row wrap gap="sm">
      <StatusChip {...(course.paid ? paid : FREE)} />
      <StatusChip tone="muted" label={countOf(course.lessons.length, 'aula', 'aulas')} />
    </Row>
  );
}
