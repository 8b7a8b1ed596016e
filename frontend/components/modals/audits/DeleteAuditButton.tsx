import { useToast } from '@prumo/ui/feedback/Toast';
import { DeleteButton } from '@prumo/ui/fields/DeleteButton';
import { useAuditHeading } from '../../../hooks/audits/useAuditHeading';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { auditDeleted } from '../../../store/audits/auditsSlice';

interface DeleteAuditButtonProps {
  auditId: string;
}

export function DeleteAuditButton({ auditId }: DeleteAuditButtonProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();

  function deleteAudit() {
    navigation.popToTop();
    dispatch(auditDeleted(auditId));
    toast('Auditoria excluída.');
  }

  return (
    <DeleteButton
      label="Excluir auditoria"
      color="onBrand"
      subject={useAuditHeading(auditId)?.site}
      consequence="As respostas, as fotos e os PDFs dela serão apagados deste aparelho. Não é possível desfazer."
      onDelete={deleteAudit}
    />
  );
}
