import { RefreshControl } from 'react-native';
import type { LoadState } from '../feedback/LoadFallback';
import { CONTENT_WIDTH, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useBottomInset } from './useBottomInset';

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** What a page's one scroller needs: gutters, keyboard handling and pull to refresh. */
export function useScrollFrame(load?: LoadState, roomBelow: number = SPACE.xl) {
  const { primary } = useColors();
  const paddingBottom = roomBelow + useBottomInset();
  return {
    contentContainerStyle: { ...CONTENT_COLUMN, padding: SPACE.lg, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
    // Lets a keyboard scroll a page that has no control in it.
    tabIndex: 0,
    refreshControl: load && (
      <RefreshControl
        refreshing={load.refreshing}
        onRefresh={load.refresh}
        colors={[primary]}
        tintColor={primary}
      />
    ),
  } as const;
}
