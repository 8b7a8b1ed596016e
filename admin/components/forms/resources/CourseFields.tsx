import type { ResourceInput } from '@prumo/domain/dtos/resources';
import { MAX_LESSONS } from '@prumo/domain/models/study';
import { FormSwitch } from '@prumo/ui/fields/formFields';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { useFormContext } from 'react-hook-form';
import { LESSON_FIELDS, newLesson } from '../../../resources/courses';
import { OrderedRows } from '../OrderedRows';
import { DescribedField } from './DescribedField';

export function CourseFields() {
  const { control, getValues } = useFormContext<ResourceInput<'courses'>>();
  const hasSavedLessons = getValues('lessons').some(({ id }) => id);
  return (
    <>
      <FormSwitch
        control={control}
        name="paid"
        label="Curso pago"
        hint="As aulas só abrem com o Premium. O bloqueio fica no aparelho e o servidor não é consultado: quem acessar a API diretamente consegue ler as aulas."
      />
      <GroupHeader title="Aulas" />
      <OrderedRows
        control={control}
        name="lessons"
        noun="Aula"
        max={MAX_LESSONS}
        newRow={newLesson}
        summaryOf={hasSavedLessons ? (index) => getValues(`lessons.${index}.title`) : undefined}
      >
        {(index) =>
          LESSON_FIELDS.map((field) => (
            <DescribedField
              key={field.name}
              field={{ ...field, name: `lessons.${index}.${field.name}` }}
            />
          ))
        }
      </OrderedRows>
    </>
  );
}
