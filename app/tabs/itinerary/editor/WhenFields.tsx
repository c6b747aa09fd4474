import type { Trip } from '@wayhuddle/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DayInput } from '../../../components/inputs/DayInput';
import { TimeInput } from '../../../components/inputs/TimeInput';
import { SwitchRow } from '../../../components/SwitchRow';
import { space } from '../../../theme/metrics';
import type { StopForm } from './useStopEditor';

const TIME_WIDTH = 80;
const AROUND_TIME = 72;

/** The end's error depends on these fields too, so it follows them. */
const checksTheEnd = { deps: 'endTime' } as const;

export function WhenFields({ control, trip }: Pick<StopForm, 'control'> & { trip: Trip }) {
  const start = useController({ control, name: 'startTime', rules: checksTheEnd });
  const end = useController({ control, name: 'endTime' });
  const overnight = useController({ control, name: 'endsNextDay', rules: checksTheEnd });
  // The two times stack where "11:45 AM" would not fit on one line beside the other.
  const timeBox = { flex: 1, minWidth: TIME_WIDTH * useWindowDimensions().fontScale + AROUND_TIME };

  function clearEnd() {
    end.field.onChange(null);
    overnight.field.onChange(false);
  }

  return (
    <>
      <DayInput control={control} name="date" label="Date" min={trip.startDate} max={trip.endDate} />
      <View>
        <View style={styles.times}>
          <TimeInput
            label="Start time"
            value={start.field.value}
            onChange={start.field.onChange}
            error={start.fieldState.error?.message}
            style={timeBox}
          />
          <TimeInput
            label="End time (optional)"
            placeholder="None"
            value={end.field.value}
            suggested={start.field.value}
            onChange={end.field.onChange}
            onClear={clearEnd}
            error={end.fieldState.error?.message}
            style={timeBox}
          />
        </View>
        <SwitchRow
          label="Ends next day"
          value={overnight.field.value}
          onChange={overnight.field.onChange}
          style={styles.switch}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  switch: { paddingHorizontal: 0, paddingBottom: 0 },
});
