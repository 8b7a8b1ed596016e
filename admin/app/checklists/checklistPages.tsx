import { PageStack } from '../PageStack';
import { ChecklistPage } from './ChecklistPage';
import { ChecklistsPage } from './ChecklistsPage';

export const checklistPages = (
  <>
    <PageStack.Screen name="Checklists" component={ChecklistsPage} />
    <PageStack.Screen name="Checklist" component={ChecklistPage} />
  </>
);
