import { PageStack } from '../PageStack';
import { RecordPage } from './RecordPage';
import { RecordsPage } from './RecordsPage';

export const resourcePages = (
  <>
    <PageStack.Screen name="Records" component={RecordsPage} />
    <PageStack.Screen name="Record" component={RecordPage} />
  </>
);
