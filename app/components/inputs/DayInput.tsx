import { dayLabel, today } from '../../locale/dates';
import type { FrameProps } from './InputFrame';
import { SystemPickerInput } from './SystemPickerInput';

/** Days are `YYYY-MM-DD`. A browser lets people type past `min` and `max`, so the form still checks them. */
interface Props extends FrameProps {
  value: string | null | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
  placeholder?: string;
}

function nearestAllowed(day: string, min?: string, max?: string): string {
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

export function DayInput({ placeholder = 'Choose', ...props }: Props) {
  const { value, min, max } = props;
  return (
    <SystemPickerInput
      {...props}
      mode="date"
      placeholder={placeholder}
      text={value && dayLabel(value)}
      start={nearestAllowed(value || today(), min, max)}
    />
  );
}
