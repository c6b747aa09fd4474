import { useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { LabelledInput, type LabelledInputProps } from './LabelledInput';

interface Props<Values extends FieldValues, Parsed> extends Omit<LabelledInputProps, 'value'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. A keystroke draws this input again, and nothing else. */
export function ControlledInput<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  ref,
  ...props
}: Props<Values, Parsed>) {
  const {
    field: { ref: formRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  // The form focuses the first field with an error, and a screen may move the focus too.
  const input = useRef<TextInput>(null);
  useImperativeHandle(formRef, () => input.current, []);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  return (
    <LabelledInput
      {...props}
      ref={input}
      value={value ?? ''}
      error={props.error ?? fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}
