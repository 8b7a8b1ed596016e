import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { loginNameSchema, newPasswordSchema } from '@prumo/domain/dtos/auth';
import { Command } from 'commander';
import { z } from 'zod';
import { saveEditor } from '../services/editors';
import { withContext } from './withContext';

const newEditorSchema = z.object({ login: loginNameSchema, password: newPasswordSchema });

const readPassword = async () =>
  process.stdin.isTTY
    ? askPassword({ message: 'Password:', mask: true })
    : (await text(process.stdin)).replace(/\r?\n$/, '');

export const createEditorCommand = new Command('create-editor')
  .description('create an editor or reset its password, read from a prompt or standard input')
  .argument('<login>')
  .action((login: string) =>
    withContext(async (context) => {
      const { data } = newEditorSchema.safeParse({ login, password: await readPassword() });
      if (!data) throw new Error('Use a login of 1 to 60 characters and a password of 10 to 72.');
      await saveEditor(context, data);
      console.log(`Editor "${data.login}" can sign in at /admin.`);
    }),
  );
