import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True where a tab bar already keeps pages clear of the phone's home bar. */
export const AboveTabBar = createContext(false);

export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(AboveTabBar) ? 0 : bottom;
}
