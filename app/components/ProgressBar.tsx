import { View } from 'react-native';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';

interface Props {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${total > 0 ? (100 * value) / total : 0}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: palette.line },
  fill: { height: '100%', backgroundColor: palette.main },
}));
