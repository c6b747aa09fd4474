import { View } from 'react-native';
import { radius, space, THUMB_SIZE } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { badgeText, CountBadge } from './CountBadge';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(({ badge = 0, ...option }) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            aria-label={badge > 0 ? `${option.label}, ${badgeText(badge)} unread` : option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                variant="small"
                weight="medium"
                tone={selected ? 'onMain' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
            <CountBadge small count={badge} style={styles.badge} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radius.button + 3,
    backgroundColor: palette.quiet,
  },
  target: { flex: 1, minHeight: THUMB_SIZE, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: palette.main },
  badge: { position: 'absolute', top: -space.xs, right: 2 },
}));
