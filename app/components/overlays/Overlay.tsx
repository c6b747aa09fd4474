import { useEffect, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, motion, radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { TopLayer } from './TopLayer';

interface Props {
  placement: 'bottom' | 'middle';
  visible: boolean;
  label?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over a scrim, clear of the keyboard: what sheets and dialogs have in common. */
export function Overlay({ children, ...props }: Props) {
  const { visible, label, onClose } = props;

  // On iOS the last content stays while it slides out. Android fades its modal by itself, and a browser's
  // would hold on to the focus.
  const [leaving, setLeaving] = useState<ReactNode>(null);
  if (Platform.OS === 'ios' && visible && leaving !== children) setLeaving(children);
  useEffect(() => {
    if (visible || !leaving) return;
    const timer = setTimeout(() => setLeaving(null), motion.regular);
    return () => clearTimeout(timer);
  }, [visible, leaving]);

  if (!visible && !leaving) return null;
  return (
    <TopLayer label={label} onClose={onClose}>
      <Panel {...props}>{visible ? children : leaving}</Panel>
    </TopLayer>
  );
}

function Panel({ placement, visible, onClose, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const isSheet = placement === 'bottom';

  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withTiming(visible ? 1 : 0, { duration: motion.regular, easing: Easing.out(Easing.cubic) }));
  }, [shown, visible]);

  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const entering = useAnimatedStyle(() =>
    isSheet
      ? { transform: [{ translateY: `${100 * (1 - shown.get())}%` }] }
      : { opacity: shown.get(), transform: [{ scale: 0.96 + 0.04 * shown.get() }] },
  );
  // A sheet's own room for the home bar may lie behind the keyboard.
  const aboveKeyboard = useAnimatedStyle(() => ({
    paddingBottom: isSheet
      ? Math.max(0, -keyboardOffset.get() - bottom)
      : Math.max(bottom, -keyboardOffset.get()),
  }));

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.stage,
        !isSheet && styles.centred,
        !visible && styles.inert,
        { paddingTop: top + space.xl },
        aboveKeyboard,
      ]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fading]}>
        <Pressable testID="scrim" tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View style={[styles.panel, styles[placement], entering]}>{children}</Animated.View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingHorizontal: space.xl },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: palette.scrim },
  panel: {
    ...column,
    flexShrink: 1,
    overflow: 'hidden',
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  bottom: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  middle: { maxWidth: 360, marginBottom: space.xl, borderWidth: 1, borderRadius: radius.sheet },
}));
