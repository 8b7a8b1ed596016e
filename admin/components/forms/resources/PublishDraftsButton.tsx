import type { DraftBatch, ResourceName } from '@prumo/domain/dtos/resources';
import { countOf } from '@prumo/domain/rules/text';
import { ConfirmDialog } from '@prumo/ui/feedback/ConfirmDialog';
import { useToast } from '@prumo/ui/feedback/Toast';
import { Button } from '@prumo/ui/fields/Button';
import { useState } from 'react';
import { useServerWrite } from '../../../hooks/useServerWrite';
import { asFailure } from '../../../services/serverClient';

interface PublishDraftsButtonProps {
  resource: ResourceName;
  batch: DraftBatch;
  onRefused: () => void;
}

/** Publishes every draft of the list, on all its pages, after asking. */
export function PublishDraftsButton({ resource, batch, onRefused }: PublishDraftsButtonProps) {
  const write = useServerWrite();
  const toast = useToast();
  const [step, setStep] = useState<'asking' | 'publishing'>();
  const label = `Publicar ${countOf(batch.count, 'rascunho', 'rascunhos')}`;

  async function publish() {
    setStep('publishing');
    try {
      await write('POST', `/${resource}/publish`, batch);
      toast(`${countOf(batch.count, 'registro publicado', 'registros publicados')}.`, 'success');
    } catch (error) {
      toast(asFailure(error).message, 'error');
      onRefused();
    }
    setStep(undefined);
  }

  return (
    <>
      <Button
        icon="publish"
        label={label}
        busy={step === 'publishing'}
        onPress={() => setStep('asking')}
      />
      {step === 'asking' && (
        <ConfirmDialog
          title={`${label}?`}
          subject={batch.search && `Busca: ${batch.search}`}
          consequence="Tudo o que está nesta lista, em todas as páginas, passa a aparecer no app."
          confirm={{ label: 'Publicar', onPress: publish }}
          onCancel={() => setStep(undefined)}
        />
      )}
    </>
  );
}
