import { useState } from 'react';
import { PickerSheet, type PickerProps } from '../overlays/PickerSheet';
import type { FrameProps } from './InputFrame';
import { SelectInput } from './SelectInput';

interface Props<Value extends string> extends FrameProps, PickerProps<Value> {
  placeholder?: string;
  /** What the field reads, in place of the chosen option's label. */
  text?: string;
}

/** A field for one of several options, with the sheet that lists them. */
export function PickerInput<Value extends string>({
  options,
  value,
  onChange,
  pinned,
  searchLabel,
  text,
  ...field
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <SelectInput
        {...field}
        text={text ?? chosen?.label}
        leading={chosen?.leading}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        pinned={pinned}
        searchLabel={searchLabel}
      />
    </>
  );
}
