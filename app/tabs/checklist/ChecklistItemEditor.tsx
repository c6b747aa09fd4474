import { maxLength } from '@wayhuddle/domain';
import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';
import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { PickerInput } from '../../components/inputs/PickerInput';
import { usePeople } from '../../data/people';
import type { ScreenProps } from '../../navigation/routes';
import { ChangedMeanwhile } from '../../parts/ChangedMeanwhile';
import { assigneeOptions, EVERYONE } from './assignees';
import { SectionInput } from './SectionInput';
import { TicksInput } from './TicksInput';
import { useItemEditor } from './useItemEditor';

export function ChecklistItemEditor({ navigation, route }: ScreenProps<'ChecklistItemEditor'>) {
  const { tripId } = route.params;
  const people = usePeople(tripId);
  const { control, guard, editor, start, sections, save, remove } = useItemEditor(route.params);
  return (
    <EditorScreen
      title={editor.opened ? 'Edit item' : 'New item'}
      onClose={navigation.goBack}
      actions={
        editor.opened && <IconButton icon={Trash} tone="danger" label="Delete item" onPress={remove.run} />
      }
      notice={<ChangedMeanwhile tripId={tripId} editor={editor} />}
      onSave={save.run}
      busy={save.busy}
      error={save.error ?? remove.error}
    >
      <ControlledInput
        control={control}
        name="text"
        label="Item"
        placeholder="What to bring or do"
        limit={maxLength.checklistText}
        autoFocus={!editor.opened}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <SectionInput control={control} sections={sections} startedIn={start.section} />
      <Controller
        control={control}
        name="assignee"
        render={({ field }) => (
          <>
            <PickerInput
              label="Assigned to"
              options={assigneeOptions(people, start.assigneeId)}
              value={field.value}
              onChange={field.onChange}
            />
            {field.value === EVERYONE && <TicksInput control={control} members={people.members} />}
          </>
        )}
      />
      {guard}
    </EditorScreen>
  );
}
