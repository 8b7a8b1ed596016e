import { Command } from 'commander';

export const importNrsCommand = new Command('import-nrs');
