import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/metrics';

/** The room to leave at the foot of the screen: the home bar, or a margin on a phone without one. */
export const useBottomInset = (): number => Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
