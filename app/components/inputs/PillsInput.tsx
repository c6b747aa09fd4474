import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Pill } from '../Pill';
import { InputFrame, type FrameProps } from './InputFrame';

interface Props<Value extends string> extends FrameProps {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A field for one of a few options, all in sight. */
export function PillsInput<Value extends string>({ options, value, onChange, ...frame }: Props<Value>) {
  return (
    <InputFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.pills}>
        {options.map((option) => (
          <Pill
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
