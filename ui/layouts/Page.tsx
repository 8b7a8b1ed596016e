import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { LoadFallback, type LoadState } from '../feedback/LoadFallback';
import { Stack } from './Stack';
import { useScrollFrame } from './useScrollFrame';

interface PageProps {
  children?: ReactNode;
  /** Adds pull to refresh and, under the children, a spinner or Retry while there is no data. */
  load?: LoadState;
  ref?: Ref<ScrollView>;
}

/** A scrolling page of a few blocks. For a list, use ListPage. */
export function Page({ children, load, ref }: PageProps) {
  return (
    <ScrollView ref={ref} {...useScrollFrame(load)}>
      <Stack gap="lg">
        {children}
        <LoadFallback load={load} />
      </Stack>
    </ScrollView>
  );
}
