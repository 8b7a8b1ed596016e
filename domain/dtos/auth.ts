import { z } from 'zod';
import { requiredText } from '../models/fields';

const typedPassword = z.string().min(1, 'Informe a senha.').max(200, 'A senha é longa demais.');

export const loginNameSchema = requiredText(60).toLowerCase();

export const newPasswordSchema = typedPassword.min(
  10,
  'Use uma senha de pelo menos 10 caracteres.',
);

export const credentialsSchema = z.object({ login: loginNameSchema, password: typedPassword });

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: newPasswordSchema,
});

export const editorSchema = z.object({ login: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type Editor = z.infer<typeof editorSchema>;
