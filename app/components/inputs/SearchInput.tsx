import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BareInput, type BareInputProps } from './BareInput';

interface Props extends Omit<BareInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchInput({ busy, style, ...input }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={18} tone="muted" />
      <BareInput
        placeholder={input.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={styles.input}
      />
      {busy && (
        <ActivityIndicator aria-label="Loading results" color={palette.muted} style={styles.spinner} />
      )}
      {input.value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          tone="muted"
          label="Clear"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.quiet,
  },
  input: { flex: 1, paddingHorizontal: space.sm },
  spinner: { marginRight: space.md },
}));
