import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type CSSProperties } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { deviceLocale } from '../../locale/device';
import { usePalette } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { FrameProps } from './InputFrame';
import { SelectInput } from './SelectInput';

// Pickers deal in instants, and after a flight Hermes and the system can be in different zones. So a day is
// its noon, and a time is picked in a zone that both are told.
const modes = {
  date: {
    timeZoneName: undefined,
    toDate: (day: string) => dayjs(`${day}T12:00`).toDate(),
    fromDate: (date: Date) => dayjs(date).format('YYYY-MM-DD'),
  },
  time: {
    timeZoneName: 'UTC',
    toDate: (time: string) => new Date(`2025-01-15T${time}:00Z`),
    fromDate: (date: Date) => date.toISOString().slice(11, 16),
  },
};

interface Props extends FrameProps {
  mode: keyof typeof modes;
  value: string | null | undefined;
  /** Where a phone's picker opens. */
  start: string;
  text: string | null | undefined;
  placeholder: string;
  onChange: (value: string) => void;
  onClear?: () => void;
  /** The first and last day that may be picked. */
  min?: string;
  max?: string;
}

const dayBounds = (min?: string, max?: string) => ({
  minimumDate: min ? dayjs(min).toDate() : undefined,
  maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
});

/** A day or a time, chosen on the system's own picker. */
export function SystemPickerInput(props: Props) {
  if (Platform.OS === 'ios') return <IosInput {...props} />;
  return Platform.OS === 'android' ? <AndroidInput {...props} /> : <BrowserInput {...props} />;
}

function AndroidInput({ mode, value, start, onChange, min, max, ...field }: Props) {
  const { timeZoneName, toDate, fromDate } = modes[mode];
  const open = () =>
    DateTimePickerAndroid.open({
      ...dayBounds(min, max),
      mode,
      timeZoneName,
      value: toDate(start),
      is24Hour: deviceLocale.uses24HourClock,
      onValueChange: (_event, date) => onChange(fromDate(date)),
    });
  return <SelectInput {...field} onPress={open} />;
}

function IosInput({ mode, value, start, onChange, min, max, ...field }: Props) {
  const { timeZoneName, toDate, fromDate } = modes[mode];
  const palette = usePalette();
  const [draft, setDraft] = useState<string | null>(null);

  function finish() {
    onChange(draft ?? start);
    setDraft(null);
  }

  return (
    <>
      <SelectInput {...field} onPress={() => setDraft(start)} />
      <Sheet
        visible={draft !== null}
        onClose={() => setDraft(null)}
        title={field.label}
        footer={<Button label="Done" onPress={finish} />}
      >
        <DateTimePicker
          {...dayBounds(min, max)}
          mode={mode}
          timeZoneName={timeZoneName}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={toDate(draft ?? start)}
          accentColor={palette.main}
          onValueChange={(_event, date) => setDraft((open) => open && fromDate(date))}
          style={styles.iosPicker}
        />
      </Sheet>
    </>
  );
}

function BrowserInput({ mode, value, start, onChange, min, max, ...field }: Props) {
  const [focused, setFocused] = useState(false);
  const input = (
    <input
      type={mode}
      aria-label={field.label}
      aria-invalid={Boolean(field.error)}
      value={value ?? ''}
      min={min}
      // Without a last day, a browser takes years of six digits.
      max={mode === 'date' ? (max ?? '9999-12-31') : undefined}
      onChange={({ target }) => (target.value ? onChange(target.value) : field.onClear?.())}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={unseen}
    />
  );
  return <SelectInput {...field} focused={focused} cover={input} />;
}

const unseen: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'light dark',
};

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
