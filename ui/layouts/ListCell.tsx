import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** A browser reports a row's size late, and FlashList throws if the row has left the list by then. */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
