import { clockLabel } from '../../locale/dates';
import type { FrameProps } from './InputFrame';
import { SystemPickerInput } from './SystemPickerInput';

/** Times are wall-clock `HH:mm`. */
interface Props extends FrameProps {
  value: string | null | undefined;
  onChange: (time: string) => void;
  /** Makes the time optional. */
  onClear?: () => void;
  /** Where the picker opens while there is no value. */
  suggested?: string;
  placeholder?: string;
}

export function TimeInput({ suggested, placeholder = 'Choose', ...props }: Props) {
  const { value } = props;
  return (
    <SystemPickerInput
      {...props}
      mode="time"
      placeholder={placeholder}
      text={value && clockLabel(value)}
      start={value || suggested || '09:00'}
    />
  );
}
