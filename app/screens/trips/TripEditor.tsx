import { maxLength } from '@wayhuddle/domain';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { EditorScreen } from '../../components/EditorScreen';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { DayInput } from '../../components/inputs/DayInput';
import type { ScreenProps } from '../../navigation/routes';
import { CurrencyInput } from '../../parts/CurrencyInput';
import { space } from '../../theme/metrics';
import { SwitchRateInput } from './SwitchRateInput';
import { useTripEditor } from './useTripEditor';

export function TripEditor(props: ScreenProps<'TripEditor'>) {
  const { control, guard, opened, homeCurrency, currency, rateFrom, save, moveEnd } = useTripEditor(props);
  return (
    <EditorScreen
      title={opened ? 'Edit trip' : 'New trip'}
      onClose={props.navigation.goBack}
      onSave={save.run}
      error={save.error}
    >
      <ControlledInput
        control={control}
        name="name"
        label="Trip name"
        placeholder="Where are you going?"
        limit={maxLength.tripName}
        autoFocus={!opened}
      />
      <View style={styles.dates}>
        <DayInput
          control={control}
          name="startDate"
          label="Start date"
          onChange={moveEnd}
          style={styles.date}
        />
        <DayInput control={control} name="endDate" label="End date" style={styles.date} />
      </View>
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyInput
            label="Trip currency"
            hint="Totals and balances are in this currency. An expense can be in any."
            value={field.value}
            onChange={field.onChange}
            likely={{ title: 'Suggested', currencies: [opened?.currency, homeCurrency] }}
          />
        )}
      />
      {rateFrom && <SwitchRateInput control={control} from={rateFrom} to={currency} />}
      {guard}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  date: { flex: 1, minWidth: 160 },
});
