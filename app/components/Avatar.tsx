import { memo } from 'react';
import { Text, View } from 'react-native';
import { radius } from '../theme/metrics';
import { NEUTRAL_HUE } from '../theme/personHues';
import { themedStyles } from '../theme/themedStyles';
import { weights } from '../theme/typography';
import { initialOf } from './initialOf';

interface Props {
  name: string;
  hue?: string;
  size?: number;
}

export const Avatar = memo(function Avatar({ name, hue = NEUTRAL_HUE, size = 28 }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: hue }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: Math.round(size * 0.43) }]}>
        {initialOf(name)}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  initial: { ...weights.bold, color: palette.onDark },
}));
