import type { Answer, Remark } from '@prumo/domain/models/audit';
import { useCallback } from 'react';
import { type ItemAddress, itemAnswered, remarkChanged } from '../../store/audits/auditsSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';

export function useAnswer({ auditId, index }: ItemAddress) {
  const dispatch = useAppDispatch();
  const given = useAppSelector(({ audits }) => audits[auditId]?.answers[index]);
  const give = useCallback(
    (answer: Answer) => void dispatch(itemAnswered({ auditId, index, answer })),
    [dispatch, auditId, index],
  );
  return [given, give] as const;
}

export const useIsFinding = ({ auditId, index }: ItemAddress) =>
  useAppSelector(({ audits }) => audits[auditId]?.answers[index] === 'no');

export function useRemark({ auditId, index }: ItemAddress) {
  const dispatch = useAppDispatch();
  return {
    remark: useAppSelector(({ audits }) => audits[auditId]?.remarks[index]),
    change: (change: Partial<Remark>) => void dispatch(remarkChanged({ auditId, index, change })),
  };
}
