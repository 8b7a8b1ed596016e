import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@prumo/domain/dtos/auth';
import { IconAvatar } from '@prumo/ui/cards/IconAvatar';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button } from '@prumo/ui/fields/Button';
import { FormText } from '@prumo/ui/fields/formFields';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useForm } from 'react-hook-form';
import { FormPassword } from '../../components/forms/FormPassword';
import { LoginFrame } from '../../components/layouts/LoginFrame';
import { useAttempt } from '../../hooks/useAttempt';
import { useSignIn } from '../../hooks/useSignIn';

export function LoginPage() {
  const { login, signIn } = useSignIn();
  const { attempt, busy, failure } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { login: login ?? '', password: '' },
  });
  const submit = handleSubmit((credentials) => attempt(() => signIn(credentials)));

  return (
    <LoginFrame>
      <Row gap="lg">
        <IconAvatar icon="shield-account-outline" size={56} />
        <AppText role="heading" variant="pageTitle" color="primary">
          Entrar
        </AppText>
      </Row>
      {login !== null && (
        <Notice message="Seu acesso expirou. Entre de novo para continuar de onde parou." />
      )}
      <FormText
        control={control}
        name="login"
        label="Usuário"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <FormPassword
        control={control}
        name="password"
        label="Senha"
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      {failure && <Notice tone="error" message={failure.message} />}
      <Button icon="login" label="Entrar" busy={busy} onPress={submit} />
    </LoginFrame>
  );
}
