import { Command } from 'commander';
import { exitWithFailure } from '../failure';
import { createEditorCommand } from './createEditor';
import { importCaCommand } from './importCa';
import { importNrsCommand } from './importNrs';
import { loadContentCommand } from './loadContent';

new Command('manage')
  .description('Operates the database at DATABASE_URL, migrating it first.')
  .addCommand(createEditorCommand)
  .addCommand(loadContentCommand)
  .addCommand(importNrsCommand)
  .addCommand(importCaCommand)
  .parseAsync()
  .catch(exitWithFailure);
