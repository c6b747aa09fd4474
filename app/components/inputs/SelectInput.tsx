import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { InputBox, InputFrame, type FrameProps } from './InputFrame';

interface Props extends FrameProps {
  /** The chosen value, in words. */
  text: string | null | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: LucideIcon;
  onPress?: () => void;
  /** Offers a button that clears the value, while there is one. */
  onClear?: () => void;
  /** An unseen control laid over the value, which takes the taps in place of `onPress`. */
  cover?: ReactNode;
  focused?: boolean;
}

/** Looks like an input, and opens a sheet or a picker. */
export function SelectInput({
  text,
  placeholder = 'Choose',
  leading,
  icon = ChevronDown,
  onPress,
  onClear,
  cover,
  focused,
  ...frame
}: Props) {
  const clear = text ? onClear : undefined;
  const face = (
    <>
      {leading}
      <Text tone={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
        {text || placeholder}
      </Text>
      {!clear && <Icon icon={icon} size={18} />}
    </>
  );

  function open() {
    Keyboard.dismiss();
    onPress?.();
  }

  return (
    <InputFrame {...frame}>
      <InputBox focused={focused} invalid={Boolean(frame.error)}>
        {cover ? (
          <View style={styles.face}>
            {face}
            {cover}
          </View>
        ) : (
          <Tappable
            aria-label={`${frame.label}: ${text || placeholder}`}
            accessibilityHint={frame.error ?? frame.hint}
            onPress={open}
            style={styles.face}
          >
            {face}
          </Tappable>
        )}
        {clear && <IconButton icon={X} iconSize={18} label={`Clear ${text}`} onPress={() => clear()} />}
      </InputBox>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  text: { flex: 1 },
});
