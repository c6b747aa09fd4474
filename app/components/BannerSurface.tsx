import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { usePalette } from '../theme/ThemeProvider';

/** The graphite ground. Text on it takes the `onDark` tones. */
export function BannerSurface({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  const palette = usePalette();
  const gradient = useId();
  return (
    <View {...props} style={[styles.banner, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.bannerTop} />
              <Stop offset="1" stopColor={palette.bannerBottom} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradient})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: { borderRadius: radius.banner, overflow: 'hidden', backgroundColor: palette.bannerBottom },
}));
