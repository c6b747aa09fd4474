import { zodResolver } from '@hookform/resolvers/zod';
import { checklistItemSchema, type ChecklistSection, maxLength, sectionKey } from '@wayhuddle/domain';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { useAction } from '../../parts/useAction';

const formSchema = checklistItemSchema.pick({ section: true });

interface Props {
  name: string;
  others: ChecklistSection[];
  /** What saving does when one of `others` has the name. */
  whenTaken: string;
  saveLabel: string;
  onSave: (name: string) => unknown;
}

export function SectionNameForm({ name, others, whenTaken, saveLabel, onSave }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { section: name },
  });
  const typedKey = sectionKey(useWatch({ control, name: 'section' }));
  const namesake = others.find(({ key }) => key === typedKey);
  const save = useAction(() => handleSubmit(({ section }) => onSave(section))());
  return (
    <>
      <ControlledInput
        control={control}
        name="section"
        label="Section name"
        placeholder="Documents, Gear, Food…"
        hint={namesake && `There is already a “${namesake.name}”. ${whenTaken}`}
        error={save.error}
        limit={maxLength.sectionName}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={save.run}
      />
      <Button label={saveLabel} busy={save.busy} onPress={save.run} />
    </>
  );
}
