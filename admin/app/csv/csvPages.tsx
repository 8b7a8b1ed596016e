import { PageStack } from '../PageStack';
import { CsvImportPage } from './CsvImportPage';

export const csvPages = <PageStack.Screen name="CsvImport" component={CsvImportPage} />;
