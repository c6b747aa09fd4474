import { View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface Props {
  people: readonly { id: string; name: string; hue?: string }[];
  /** How many discs there may be, the "+N" included. */
  max?: number;
  size?: number;
  onBanner?: boolean;
}

export function AvatarRow({ people, max = 4, size = 28, onBanner }: Props) {
  const styles = useStyles();
  if (people.length === 0) return null;
  const shown = people.length > max ? people.slice(0, max - 1) : people;
  const others = people.length - shown.length;
  const names = shown.map(({ name }) => name).join(', ');
  const ring = [styles.ring, onBanner && styles.ringOnBanner];
  return (
    <View
      accessible
      role="img"
      aria-label={others > 0 ? `${names} and ${others} more` : names}
      style={styles.row}
    >
      {shown.map(({ id, name, hue }) => (
        <View key={id} style={ring}>
          <Avatar name={name} hue={hue} size={size} />
        </View>
      ))}
      {others > 0 && (
        <View style={ring}>
          <View style={[styles.others, { minWidth: size, height: size }]}>
            <Text variant="caption" weight="bold" tone="onDark" allowFontScaling={false}>
              +{others}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', paddingLeft: 6 },
  ring: { marginLeft: -space.sm, padding: 2, borderRadius: radius.pill, backgroundColor: palette.card },
  ringOnBanner: { backgroundColor: palette.bannerBottom },
  others: {
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.bannerChip,
  },
}));
