import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { Card } from './Card';

const ROWS = 4;

/** The outline of a list that is still loading. */
export function Skeleton({ label }: { label: string }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.frame, pulse]}>
      <Card divided>
        {Array.from({ length: ROWS }, (_, row) => (
          <View key={row} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: row % 2 ? '55%' : '75%' }]} />
              <View style={[styles.line, { width: '35%' }]} />
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  tile: { width: 38, height: 38, borderRadius: radius.button, backgroundColor: palette.quiet },
  lines: { flex: 1, gap: space.sm },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: palette.quiet },
}));
