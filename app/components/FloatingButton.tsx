import Plus from 'lucide-react-native/icons/plus';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { useBottomInset } from './hooks/useBottomInset';
import { IconButton } from './IconButton';
import { TOAST_MIN_HEIGHT, useToastHeight } from './overlays/toastLayout';

const SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button, even while a toast lifts it. */
export const useFloatingButtonClearance = (): number =>
  useBottomInset() + TOAST_MIN_HEIGHT + SIZE + 2 * space.md;

interface Props {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: Props) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const toastHeight = useToastHeight();
  const lift = toastHeight > 0 ? toastHeight + space.md : 0;
  const lifted = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-lift, { duration: motion.quick }) }],
  }));
  return (
    <Animated.View style={[styles.corner, { bottom }, lifted]}>
      <IconButton filled icon={Plus} iconSize={26} label={label} onPress={onPress} style={styles.button} />
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: { position: 'absolute', right: space.lg },
  button: { width: SIZE, height: SIZE, boxShadow: `0 4px 12px ${palette.shadow}` },
}));
