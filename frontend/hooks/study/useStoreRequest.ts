import { useToast } from '@prumo/ui/feedback/Toast';
import type { Tone } from '@prumo/ui/theme/colors';
import { useState } from 'react';
import type { StoreOutcome, StoreRequest } from '../../store/study/purchases';
import { useAppDispatch } from '../useAppStore';

const MESSAGES: Record<StoreOutcome, [string, Tone]> = {
  purchased: ['Assinatura confirmada. Bons estudos!', 'success'],
  cancelled: ['Compra cancelada. Nada mudou.', 'muted'],
  purchaseFailed: ['A loja não concluiu a compra. Nada mudou; tente de novo.', 'error'],
  restored: ['Assinatura restaurada.', 'success'],
  nothingToRestore: ['A loja não encontrou nenhuma assinatura ativa.', 'muted'],
  restoreFailed: ['Não foi possível consultar a loja. Nada mudou; tente de novo.', 'error'],
  unavailable: ['As assinaturas ainda não estão disponíveis.', 'muted'],
};

/** Sends a purchase or a restore to the app store, and tells the user how it ended. */
export function useStoreRequest() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function send(request: StoreRequest) {
    setBusy(true);
    toast(...MESSAGES[await dispatch(request)]);
    setBusy(false);
  }

  return { busy, send };
}
