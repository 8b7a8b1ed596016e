import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export interface LoadState {
  /** `stale` has older data to show after a failed load; `loading` and `failed` have none. */
  status: 'loading' | 'ready' | 'stale' | 'failed';
  /** Why it failed, where the server said so. */
  problem?: string;
  refreshing: boolean;
  refresh: () => void;
}

export interface ServerData<Data> extends LoadState {
  data: Data | undefined;
}

interface LoadFacts {
  hasData: boolean;
  /** The last try that ended did so without an answer to use. */
  failed: boolean;
  retrying: boolean;
}

export function loadStatus({ hasData, failed, retrying }: LoadFacts): LoadState['status'] {
  if (hasData) return failed ? 'stale' : 'ready';
  return failed && !retrying ? 'failed' : 'loading';
}

interface LoadFallbackProps {
  load?: LoadState;
  children?: ReactNode;
}

/** A spinner or Retry while there is no data, and the children once there is. */
export function LoadFallback({ load, children }: LoadFallbackProps) {
  if (load?.status === 'loading') {
    return (
      <View style={styles.waiting}>
        <Spinner />
      </View>
    );
  }
  if (load?.status === 'failed') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Não foi possível carregar"
        message={load.problem ?? 'Verifique sua conexão e tente outra vez.'}
        action={{ label: 'Tentar de novo', icon: 'refresh', onPress: load.refresh }}
      />
    );
  }
  return children;
}

const styles = StyleSheet.create({ waiting: { paddingVertical: 48 } });
