import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@prumo/domain/dtos/auth';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormPassword } from '../../components/forms/FormPassword';
import { FormPage } from '../../components/layouts/FormPage';
import { useServerWrite } from '../../hooks/useServerWrite';

const confirmedChangeSchema = passwordChangeSchema
  .extend({ repetition: z.string() })
  .refine(({ newPassword, repetition }) => newPassword === repetition, {
    path: ['repetition'],
    error: 'As duas senhas são diferentes.',
  });

export function PasswordPage() {
  const write = useServerWrite();
  const form = useForm({
    resolver: zodResolver(confirmedChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '', repetition: '' },
  });
  const { control } = form;
  return (
    <FormPage
      title="Alterar senha"
      subtitle="A troca encerra seu acesso nos outros navegadores."
      form={form}
      save={({ repetition, ...change }) => write('POST', '/password', change)}
      savedMessage="Senha alterada."
    >
      <FormPassword
        control={control}
        name="currentPassword"
        label="Senha atual"
        autoComplete="current-password"
      />
      <FormPassword
        control={control}
        name="newPassword"
        label="Nova senha"
        hint="Pelo menos 10 caracteres."
        autoComplete="new-password"
      />
      <FormPassword
        control={control}
        name="repetition"
        label="Repita a nova senha"
        autoComplete="new-password"
      />
    </FormPage>
  );
}
