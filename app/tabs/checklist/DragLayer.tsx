import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { LIST_MARGIN } from './rowMetrics';

interface Props {
  fingerY: SharedValue<number>;
  lineY: SharedValue<number>;
  children: ReactNode;
}

/** The row under the finger, and the line where it will land. */
export function DragLayer({ fingerY, lineY, children }: Props) {
  const styles = useStyles();
  const atFinger = useAnimatedStyle(() => ({ transform: [{ translateY: fingerY.get() }] }));
  const atSlot = useAnimatedStyle(() => ({ transform: [{ translateY: lineY.get() }] }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.across, styles.line, atSlot]} />
      <Animated.View style={[styles.across, atFinger]}>
        <View style={styles.lifted}>{children}</View>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  across: { position: 'absolute', top: 0, left: LIST_MARGIN, right: LIST_MARGIN },
  line: { height: 3, marginTop: -2, borderRadius: radius.pill, backgroundColor: palette.main },
  lifted: {
    // Leaves the end of the line in sight.
    marginLeft: space.xxl,
    transform: [{ translateY: '-50%' }],
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.inputEdge,
    backgroundColor: palette.card,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
