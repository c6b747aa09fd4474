import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius, space, THUMB_SIZE } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  selected: boolean;
  icon?: LucideIcon;
}

export function Pill({ label, selected, icon, style, ...props }: Props) {
  const styles = useStyles();
  const tone = selected ? 'onMain' : 'text';
  return (
    <Tappable {...props} role="radio" aria-checked={selected} style={[styles.target, style]}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="small" weight="medium" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: THUMB_SIZE, minWidth: THUMB_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.main, backgroundColor: palette.main },
  label: { flexShrink: 1 },
}));
