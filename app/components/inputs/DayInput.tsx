import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { dayLabel, today } from '../../locale/dates';
import type { FrameProps } from './InputFrame';
import { SystemPickerInput } from './SystemPickerInput';

/** Days are `YYYY-MM-DD`. A browser lets people type past `min` and `max`, so the form still checks them. */
interface Props<Values extends FieldValues, Parsed> extends Omit<FrameProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Runs once the form has the day. */
  onChange?: (day: string) => void;
  min?: string;
  max?: string;
}

function nearestAllowed(day: string, min?: string, max?: string): string {
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

export function DayInput<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  onChange,
  ...props
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;

  function choose(day: string) {
    field.onChange(day);
    field.onBlur();
    onChange?.(day);
  }

  return (
    <SystemPickerInput
      {...props}
      mode="date"
      value={value}
      onChange={choose}
      error={fieldState.error?.message}
      placeholder="Choose"
      text={value && dayLabel(value)}
      start={nearestAllowed(value || today(), props.min, props.max)}
    />
  );
}
