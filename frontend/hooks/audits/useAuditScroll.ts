import type { AuditItem } from '@prumo/domain/models/audit';
import { resumeIndex } from '@prumo/domain/rules/audit';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useAppStore } from '../useAppStore';

// A card can be taller than the screen, so the list shows the part with the gap: the card's top,
// clear of the toast, for an answer, and its bottom for a due date.
const GAP_IN_VIEW = { answer: { viewOffset: -88 }, dueDate: { viewPosition: 1 } };

/** Moves the audit's list. It opens at `openAt`, or else where the auditor left off. */
export function useAuditScroll(auditId: string, openAt?: number) {
  const list = useRef<FlashListRef<AuditItem>>(null);
  const { getState } = useAppStore();

  function toItem(index: number, placement = {}) {
    Keyboard.dismiss();
    // An animated scroll measures the cards that it passes, and so misses its target.
    void list.current?.scrollToIndex({ index, animated: false, ...placement });
  }

  return {
    list,
    toItem,
    toGap: (index: number, missing: keyof typeof GAP_IN_VIEW) =>
      toItem(index, GAP_IN_VIEW[missing]),
    resume() {
      const audit = getState().audits[auditId];
      const index = openAt ?? (audit && resumeIndex(audit));
      if (index) toItem(index);
    },
  };
}
