import { PageStack } from '../PageStack';
import { NrImportPage } from './NrImportPage';
import { NrPage } from './NrPage';
import { NrsPage } from './NrsPage';

export const nrPages = (
  <>
    <PageStack.Screen name="Nrs" component={NrsPage} />
    <PageStack.Screen name="NrImport" component={NrImportPage} />
    <PageStack.Screen name="Nr" component={NrPage} />
  </>
);
