import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** How a press shows: controls fade, and rows take a fill. */
  feedback?: 'fade' | 'fill';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Tappable({ feedback = 'fade', role = 'button', style, ...props }: TappableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.disabled]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  fade: { opacity: 0.6 },
  fill: { backgroundColor: palette.quiet },
  disabled: { opacity: 0.4 },
}));
