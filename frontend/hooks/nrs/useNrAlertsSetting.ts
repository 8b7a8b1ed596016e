import { useState } from 'react';
import { pushOptInSet } from '../../store/nrs/nrsSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

export function useNrAlertsSetting() {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const on = useAppSelector(({ nrs }) => nrs.pushOptIn);
  const [denied, setDenied] = useState(false);
  return {
    on,
    denied: on && denied,
    async turn(next: boolean) {
      dispatch(pushOptInSet(next));
      if (next && push) setDenied(!(await push.requestPermission().catch(() => false)));
    },
  };
}
