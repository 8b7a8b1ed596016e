import type { CaRecord, CaStatus } from '@prumo/domain/models/ca';
import { formatDay } from '@prumo/domain/rules/dates';
import type { ReactNode } from 'react';
import { Notice } from '../feedback/Notice';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row, Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { Card } from './Card';
import type { StatusChipProps } from './StatusChip';

export const CA_STATUS_LOOKS: Record<CaStatus, Required<StatusChipProps>> = {
  valid: { label: 'Válido', icon: 'check-decagram-outline', tone: 'success' },
  expired: { label: 'Vencido', icon: 'calendar-remove-outline', tone: 'error' },
  suspended: { label: 'Suspenso', icon: 'pause-circle-outline', tone: 'warning' },
  cancelled: { label: 'Cancelado', icon: 'cancel', tone: 'error' },
};

const NOT_GIVEN = 'Não informado';

interface CaDetailsProps {
  ca: CaRecord;
  /** Notices that qualify the status. */
  children?: ReactNode;
}

/** A CA's status, large enough to read at arm's length, over what the certificate says. */
export function CaDetails({ ca, children }: CaDetailsProps) {
  const { label, icon, tone } = CA_STATUS_LOOKS[ca.status];
  useAnnouncement(`CA ${ca.number}: ${label}`);
  const facts = Object.entries({
    'Fabricante ou importador': ca.manufacturer || NOT_GIVEN,
    'Aprovado para': ca.approvedFor || NOT_GIVEN,
    Referência: ca.reference,
    Descrição: ca.description,
    Observações: ca.remarks,
  }).filter(([, text]) => text);
  return (
    <Stack>
      <Card accessible role="status" fill={`${tone}Container`} border={tone}>
        <Row>
          <Icon name={icon} size={48} color={tone} />
          <Stack gap="none" grow>
            <AppText variant="label">CA {ca.number}</AppText>
            <AppText variant="pageTitle" color={tone}>
              {label}
            </AppText>
            <AppText>
              Validade: {ca.validUntil ? formatDay(ca.validUntil) : 'não informada'}
            </AppText>
            <AppText color="muted">Dados de {formatDay(ca.dataDate)}</AppText>
          </Stack>
        </Row>
      </Card>
      {children}
      {ca.restriction ? <Notice tone="warning" message={`Restrição: ${ca.restriction}`} /> : null}
      <Card>
        <Stack>
          <AppText role="heading" aria-level={2} variant="title">
            {ca.equipment || 'Equipamento não informado'}
          </AppText>
          {facts.map(([name, text]) => (
            <Stack key={name} gap="xs">
              <AppText variant="overline" color="muted">
                {name}
              </AppText>
              <AppText selectable>{text}</AppText>
            </Stack>
          ))}
        </Stack>
      </Card>
    </Stack>
  );
}
