import { useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { weights } from '../../theme/typography';
import { Text } from '../Text';
import { BareInput, type BareInputProps } from './BareInput';
import { InputBox, InputFrame, type FrameProps } from './InputFrame';

const COUNTER_FROM = 0.8;

export interface LabelledInputProps extends FrameProps, Omit<BareInputProps, 'style'> {
  prefix?: string;
  suffix?: string;
  large?: boolean;
  /** Shows a counter as the text nears this length. Longer text is kept, for the form to refuse. */
  limit?: number;
  inputStyle?: BareInputProps['style'];
}

export function LabelledInput({
  hint,
  error,
  style,
  prefix,
  suffix,
  large,
  limit,
  inputStyle,
  ...input
}: LabelledInputProps) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;
  const length = input.value?.trim().length ?? 0;
  const counter = limit !== undefined && length >= limit * COUNTER_FROM && (
    <Text variant="small" tone={length > limit ? 'danger' : 'muted'}>
      {length}/{limit}
    </Text>
  );
  return (
    <InputFrame label={input.label} hint={hint} error={error} style={style} noteId={noteId} counter={counter}>
      <InputBox focused={focused} invalid={Boolean(error)}>
        {prefix ? (
          <Text tone="muted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <BareInput
          {...input}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, large && styles.large, input.multiline && styles.multiline, inputStyle]}
        />
        {suffix ? (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </InputBox>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.md, paddingVertical: space.sm },
  large: { ...weights.bold, fontSize: 22, fontVariant: ['tabular-nums'] },
  multiline: { minHeight: 88, maxHeight: 180, paddingVertical: space.md, textAlignVertical: 'top' },
  prefix: { lineHeight: 19, paddingLeft: space.md, marginRight: -space.xs },
  suffix: { lineHeight: 19, paddingRight: space.md },
});
