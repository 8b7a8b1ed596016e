import { Command } from 'commander';

export const importCaCommand = new Command('import-ca');
