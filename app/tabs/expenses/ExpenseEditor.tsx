import { expenseCategories, maxLength } from '@wayhuddle/domain';
import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { DayInput } from '../../components/inputs/DayInput';
import { PillsInput } from '../../components/inputs/PillsInput';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { categories } from './categories';
import { MoneyInputs } from './editor/MoneyInputs';
import { useExpenseEditor } from './editor/useExpenseEditor';
import { EntryEditorScreen } from './EntryEditorScreen';
import { PersonInput } from './PersonInput';
import { SplitInput } from './split/SplitInput';

const categoryOptions = expenseCategories.map((value) => ({ value, ...categories[value] }));

export function ExpenseEditor({ route: { params } }: ScreenProps<'ExpenseEditor'>) {
  const editing = useExpenseEditor(params);
  const { control, record, people } = editing;
  const title = useRef<TextInput>(null);
  return (
    <EntryEditorScreen noun="expense" tripId={params.tripId} editing={editing}>
      <MoneyInputs editing={editing} onDone={() => title.current?.focus()} />
      <ControlledInput
        ref={title}
        control={control}
        name="title"
        label="Title"
        placeholder="What was it for?"
        limit={maxLength.expenseTitle}
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <PillsInput
            label="Category"
            options={categoryOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <View style={styles.pair}>
        <Controller
          control={control}
          name="payerId"
          render={({ field }) => (
            <PersonInput
              label="Paid by"
              people={people}
              also={[record.opened?.payerId]}
              value={field.value}
              onChange={field.onChange}
              style={styles.half}
            />
          )}
        />
        <DayInput control={control} name="date" label="Date" style={styles.half} />
      </View>
      <SplitInput editing={editing} />
      <ControlledInput
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        limit={maxLength.note}
      />
    </EntryEditorScreen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flex: 1, minWidth: 160 },
});
