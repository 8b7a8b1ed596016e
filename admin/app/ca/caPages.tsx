import { PageStack } from '../PageStack';
import { CaImportPage } from './CaImportPage';
import { CaRecordsPage } from './CaRecordsPage';

export const caPages = (
  <>
    <PageStack.Screen name="CaRecords" component={CaRecordsPage} />
    <PageStack.Screen name="CaImport" component={CaImportPage} />
  </>
);
