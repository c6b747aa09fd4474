import { useEffect, useState } from 'react';
import Animated, { css, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion, radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { measureToast, TOAST_MIN_HEIGHT } from './toastLayout';
import type { LiveToast } from './toasts';

export function Toast({ toast }: { toast: LiveToast }) {
  const styles = useStyles();
  const { message, actionLabel, onAction, countdown } = toast;
  useAnnouncement(actionLabel ? `${message}. ${actionLabel} is available.` : message);

  const drop = useSharedValue<number>(space.md);
  useEffect(() => drop.set(withTiming(0, { duration: motion.quick })), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Animated.View testID="toast" onLayout={measureToast} style={[styles.toast, rising]}>
      <Text tone="onMain" style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <Tappable onPress={onAction} style={styles.action}>
          <Text weight="bold" tone="onMain" style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Tappable>
      ) : null}
      {countdown && <Countdown toast={toast} />}
    </Animated.View>
  );
}

const shrink = css.keyframes({ from: { transform: [{ scaleX: 1 }] }, to: { transform: [{ scaleX: 0 }] } });

/** The only sign of how long Undo lasts, so it runs under reduced motion too. */
function Countdown({ toast: { endsAt, durationMs } }: { toast: LiveToast }) {
  const styles = useStyles();
  const [spentMs] = useState(() => Math.round(performance.now() - endsAt + durationMs));
  return (
    <Animated.View
      style={[
        styles.countdown,
        {
          animationName: shrink,
          animationDuration: durationMs,
          animationDelay: -spentMs,
          animationTimingFunction: 'linear',
          animationFillMode: 'forwards',
        },
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    minHeight: TOAST_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palette.main,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { maxWidth: '45%', alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: palette.inputEdge,
  },
}));
