import { Command } from 'commander';
import { loadContent } from '../services/content/loadContent';
import { withContext } from './withContext';

export const loadContentCommand = new Command('load-content')
  .description('load the starter content; what editors changed or removed stays as they left it')
  .action(() =>
    withContext(async (context) => {
      for (const [kind, count] of Object.entries(await loadContent(context))) {
        console.log(`${kind}: ${count} added`);
      }
    }),
  );
