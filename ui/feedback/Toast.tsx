import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../theme/AppText';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACE, WIDE_SCREEN } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const SHOWN_FOR_MS = 4000;
const BELOW_APP_BAR = 72;

type ShowToast = (message: string | null, tone?: Tone) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Shows a passing message, replacing the one on screen. Null only takes that one away. */
export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  // A wide app bar has room to spare, which keeps the page's title and button in sight.
  const wide = useWindowDimensions().width >= WIDE_SCREEN;
  const top = useSafeAreaInsets().top + (wide ? SPACE.sm : BELOW_APP_BAR);
  const [toast, setToast] = useState<{ message: string; tone: Tone }>();
  const show = useCallback<ShowToast>(
    (message, tone = 'muted') => setToast(message ? { message, tone } : undefined),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.anchor, { top }]}>
          <View role="alert" style={[styles.toast, { backgroundColor: colors[toast.tone] }]}>
            <AppText variant="label" color="onFill" centered>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: 420, borderRadius: RADIUS.chip, padding: SPACE.md },
});
