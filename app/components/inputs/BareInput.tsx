import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { THUMB_SIZE } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { usePalette } from '../../theme/ThemeProvider';
import { textSizes } from '../../theme/typography';

/** No `maxLength`: it cuts emoji in half, and breaks Korean and Japanese typing. */
export interface BareInputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's type and colours, with no box. Its label is for screen readers. */
export function BareInput({ label, style, ...props }: BareInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.text}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    minWidth: 0,
    minHeight: THUMB_SIZE,
    fontSize: textSizes.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
