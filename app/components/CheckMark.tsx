import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';

/** Only the drawing: the control around it carries the role, label and state. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={16} tone="onMain" />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: palette.inputEdge,
  },
  round: { borderRadius: radius.pill },
  checked: { borderColor: palette.main, backgroundColor: palette.main },
}));
