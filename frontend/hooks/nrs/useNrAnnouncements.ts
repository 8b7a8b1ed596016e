import { useToast } from '@prumo/ui/feedback/Toast';
import { useEffect, useRef } from 'react';
import { takePushMessage } from '../../store/nrs/nrSync';
import { useAppNavigation } from '../useAppNavigation';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

/** Acts on the PushChannel's messages. In a build without one, a toast tells of a new alert. */
export function useNrAnnouncements() {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const wanted = useAppSelector(({ nrs }) => nrs.pushOptIn);
  const alertCount = useAppSelector(({ nrs }) => nrs.alerts.length);
  const toldCount = useRef(alertCount);

  useEffect(
    () =>
      push?.onMessage((message, how) => {
        void dispatch(takePushMessage(message, how));
        if (how === 'tapped') navigation.navigate('NrReader', { nrId: message.nrId });
      }),
    [dispatch, navigation, push],
  );

  useEffect(() => {
    if (!push && wanted && alertCount > toldCount.current) {
      toast('Há mudança nas NRs. Veja os alertas, no sino.', 'primary');
    }
    toldCount.current = alertCount;
  }, [alertCount, push, toast, wanted]);
}
