import { maxLength } from '@wayhuddle/domain';
import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';
import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { PillsInput } from '../../components/inputs/PillsInput';
import type { ScreenProps } from '../../navigation/routes';
import { ChangedMeanwhile } from '../../parts/ChangedMeanwhile';
import { PlaceField } from './editor/PlaceField';
import { useStopEditor } from './editor/useStopEditor';
import { WhenFields } from './editor/WhenFields';
import { modeIcons } from './modeIcons';

const ways = (
  [
    ['car', 'Car or foot'],
    ['train', 'Train'],
    ['bus', 'Bus'],
    ['flight', 'Flight'],
    ['ferry', 'Ferry'],
  ] as const
).map(([value, label]) => ({ value, label, icon: modeIcons[value] }));

export function StopEditor({ navigation, route }: ScreenProps<'StopEditor'>) {
  const { trip, editor, form, guard, save, remove, setPlace } = useStopEditor(route.params);
  const { control } = form;
  return (
    <EditorScreen
      title={editor.opened ? 'Edit stop' : 'New stop'}
      onClose={navigation.goBack}
      actions={
        editor.opened && (
          <IconButton icon={Trash} tone="danger" label="Delete stop" onPress={() => remove.run()} />
        )
      }
      notice={<ChangedMeanwhile tripId={trip.id} editor={editor} />}
      onSave={save.run}
      error={save.error ?? remove.error}
    >
      <ControlledInput
        control={control}
        name="title"
        label="Title"
        placeholder="What is the plan?"
        limit={maxLength.stopTitle}
        autoFocus={!editor.startingValues.title}
      />
      <PlaceField tripId={trip.id} form={form} onChange={setPlace} />
      <WhenFields control={control} trip={trip} />
      <Controller
        control={control}
        name="reachedBy"
        render={({ field }) => (
          <PillsInput
            label="Reached by"
            options={ways}
            value={field.value ?? 'car'}
            onChange={(way) => field.onChange(way === 'car' ? null : way)}
          />
        )}
      />
      <ControlledInput
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        limit={maxLength.note}
      />
      {guard}
    </EditorScreen>
  );
}
