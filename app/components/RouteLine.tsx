import { memo, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Tone } from '../theme/palette';
import { routeMark } from '../theme/routeMark';
import { usePalette } from '../theme/ThemeProvider';

interface Props {
  /** Where today's dot sits, from 0 to 1. */
  progress: number;
  height?: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** The mark, as wide as its parent: solid up to a dot for today, and dotted beyond. */
export const RouteLine = memo(function RouteLine({ progress, height = 60, tone = 'onDark', style }: Props) {
  const color = usePalette()[tone];
  const [width, setWidth] = useState(0);
  const { behind, ahead, dot } = routeMark(width, height, progress);
  const line = { fill: 'none', stroke: color, strokeWidth: 2, strokeLinecap: 'round' } as const;
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[{ height, alignSelf: 'stretch' }, style]}
    >
      {width > 0 && (
        <Svg width="100%" height={height}>
          <Path {...line} d={behind} strokeOpacity={0.6} />
          <Path {...line} d={ahead} strokeOpacity={0.4} strokeDasharray="3 7" />
          <Circle cx={dot.x} cy={dot.y} r={12} fill="none" stroke={color} strokeOpacity={0.45} />
          <Circle cx={dot.x} cy={dot.y} r={5.5} fill={color} />
        </Svg>
      )}
    </View>
  );
});
