import { formatBytes } from '@prumo/domain/rules/text';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useStorageUse } from '../../hooks/useStorageUse';

export function StorageUseCard() {
  const use = useStorageUse();
  return (
    <Fieldset legend="Espaço usado">
      {use === null && <AppText color="muted">Não foi possível medir agora.</AppText>}
      {use?.map(({ kind, bytes }, index) => (
        <Row key={kind}>
          <Stack grow>
            <AppText variant={index === use.length - 1 ? 'label' : 'body'}>{kind}</AppText>
          </Stack>
          <AppText variant="label">{formatBytes(bytes)}</AppText>
        </Row>
      ))}
    </Fieldset>
  );
}
