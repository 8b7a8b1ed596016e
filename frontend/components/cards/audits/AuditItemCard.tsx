import { type AuditItem, EMPTY_REMARK } from '@prumo/domain/models/audit';
import { Card } from '@prumo/ui/cards/Card';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { Button } from '@prumo/ui/fields/Button';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { SPACE } from '@prumo/ui/theme/tokens';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useIsFinding, useRemark } from '../../../hooks/audits/useAuditItem';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { ItemAddress } from '../../../store/audits/auditsSlice';
import { AnswerButtons } from '../../forms/audits/AnswerButtons';
import { RemarkFields } from '../../forms/audits/RemarkFields';

interface AuditItemCardProps extends ItemAddress {
  nrId: string;
  item: AuditItem;
  /** True once the auditor has tried to finish. */
  showGaps: boolean;
}

interface EvidenceProps extends AuditItemCardProps {
  isFinding: boolean;
}

const Evidence = memo(function Evidence(props: EvidenceProps) {
  const { auditId, index, nrId, showGaps, isFinding } = props;
  const { reference } = props.item;
  const navigation = useAppNavigation();
  const { remark, change } = useRemark({ auditId, index });
  const open = isFinding || remark !== undefined;
  return (
    <>
      {open && (
        <RemarkFields
          item={{ auditId, index }}
          remark={remark ?? EMPTY_REMARK}
          isFinding={isFinding}
          showErrors={showGaps}
          onChange={change}
        />
      )}
      <Row wrap gap="none" style={styles.links}>
        <Button
          variant="text"
          icon="book-open-outline"
          label={reference}
          spokenLabel={`Ler ${reference} na ${nrId}`}
          onPress={() => navigation.navigate('NrReader', { nrId, reference })}
        />
        {!open && (
          <Button
            variant="text"
            icon="camera-plus-outline"
            label="Nota e fotos"
            onPress={() => change({})}
          />
        )}
      </Row>
    </>
  );
});

/** The answer is painted first; the fields that it opens follow. */
function DeferredEvidence(props: AuditItemCardProps) {
  return <Evidence {...props} isFinding={useDeferredValue(useIsFinding(props))} />;
}

export const AuditItemCard = memo(function AuditItemCard(props: AuditItemCardProps) {
  const { auditId, index, item, showGaps } = props;
  const unanswered = useAppSelector(
    ({ audits }) => showGaps && audits[auditId]?.answers[index] === null,
  );
  return (
    <Card
      testID={`item-${index + 1}`}
      fill={unanswered ? 'errorContainer' : 'card'}
      border={unanswered ? 'error' : undefined}
    >
      {unanswered && (
        <DetailLine icon="alert-circle" color="error" text="Falta responder este item" />
      )}
      <AppText variant="reading">{`${index + 1}. ${item.text}`}</AppText>
      <AnswerButtons auditId={auditId} index={index} />
      {/* The list reuses cards for other items; the key keeps a field's focus from going along. */}
      <DeferredEvidence key={item.id} {...props} />
    </Card>
  );
});

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});
