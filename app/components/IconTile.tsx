import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius } from '../theme/metrics';
import { washOf } from '../theme/palette';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';

/** An icon on a wash of its own colour, to lead a row. */
export function IconTile({ icon, color }: { icon: LucideIcon; color?: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, color !== undefined && { backgroundColor: washOf(color) }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.quiet,
  },
}));
