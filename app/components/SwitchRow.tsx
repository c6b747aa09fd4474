import { Platform, Switch, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row takes a tap, while screen readers and keyboards meet only the switch. */
export function SwitchRow({ label, value, onChange, style }: Props) {
  const palette = usePalette();
  return (
    <Tappable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        title={label}
        style={style}
        trailing={
          <Switch
            aria-label={label}
            value={value}
            trackColor={{ false: palette.inputEdge, true: palette.main }}
            thumbColor={value ? palette.onMain : palette.onDark}
            ios_backgroundColor={palette.inputEdge}
            // In a browser the switch's click reaches the row as well, and its thumb overhangs the track.
            {...(Platform.OS === 'web'
              ? {
                  activeThumbColor: palette.main,
                  trackColor: { false: palette.inputEdge, true: palette.muted },
                }
              : { onValueChange: onChange })}
          />
        }
      />
    </Tappable>
  );
}
