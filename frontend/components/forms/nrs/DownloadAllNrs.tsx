import { Card } from '@prumo/ui/cards/Card';
import { IconAvatar } from '@prumo/ui/cards/IconAvatar';
import { Meter } from '@prumo/ui/feedback/Meter';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button } from '@prumo/ui/fields/Button';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useDownloadAllNrs } from '../../../hooks/nrs/useDownloadAllNrs';

const PROBLEMS = {
  connection: 'O download parou. Verifique a conexão e continue: o que já foi baixado fica salvo.',
  storage: 'Não foi possível salvar. Libere espaço no aparelho e continue.',
};

export function DownloadAllNrs() {
  const { done, total, running, problem, start, pause } = useDownloadAllNrs();
  const complete = total > 0 && done === total;
  return (
    <Card>
      <Row>
        <IconAvatar
          icon={complete ? 'check-circle-outline' : 'download-outline'}
          tone={complete ? 'success' : 'primary'}
        />
        <Stack gap="xs" grow>
          <AppText variant="title">NRs para ler sem sinal</AppText>
          <AppText color="muted">
            {total > 0 ? `${done} de ${total} baixadas` : 'Nenhuma baixada'}
          </AppText>
        </Stack>
      </Row>
      {!complete && (
        <Stack>
          {(running || done > 0) && (
            <Meter label="NRs baixadas" percent={total && (100 * done) / total} />
          )}
          {problem && <Notice tone="warning" message={PROBLEMS[problem]} />}
          {running ? (
            <Button variant="outlined" icon="pause" label="Pausar" onPress={pause} />
          ) : (
            <Button
              variant="outlined"
              icon="download"
              label={problem ? 'Continuar o download' : 'Baixar todas as NRs'}
              onPress={start}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}
