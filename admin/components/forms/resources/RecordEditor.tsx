import { RESOURCE_INPUTS } from '@prumo/domain/dtos/resources';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useServerData } from '../../../hooks/useServerData';
import type { Resource, SavedRecord } from '../../../resources/describeResource';
import { CourseFields } from './CourseFields';
import { QuestionFields } from './QuestionFields';
import { questionFormSchema, withOptionRows } from './questionRows';
import { RecordForm } from './RecordForm';

interface RecordEditorProps {
  resource: Resource;
  saved?: SavedRecord;
}

export function RecordEditor(props: RecordEditorProps) {
  const { resource, saved } = props;
  const values = saved?.values ?? resource.newValues();
  if (resource.name === 'questions') {
    return (
      <RecordForm {...props} schema={questionFormSchema} values={withOptionRows(values)}>
        <QuestionFields />
      </RecordForm>
    );
  }
  return (
    <RecordForm {...props} schema={RESOURCE_INPUTS[resource.name]} values={values}>
      {resource.name === 'courses' && <CourseFields />}
    </RecordForm>
  );
}

interface SavedRecordEditorProps {
  resource: Resource;
  id: string;
}

export function SavedRecordEditor({ resource, id }: SavedRecordEditorProps) {
  const record = useServerData(
    `/${resource.name}/${encodeURIComponent(id)}`,
    resource.recordSchema,
  );
  if (record.data) return <RecordEditor resource={resource} saved={record.data} />;
  return (
    <Page load={record}>
      <PageTitle title={resource.editTitle} />
    </Page>
  );
}
