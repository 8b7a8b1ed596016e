import { WIDE_SCREEN } from '@prumo/ui/theme/tokens';
import { useWindowDimensions } from 'react-native';

export const useIsWide = () => useWindowDimensions().width >= WIDE_SCREEN;
