import { type ChecklistSection, maxLength, sectionNamed } from '@wayhuddle/domain';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Icon } from '../../components/Icon';
import { ControlledInput } from '../../components/inputs/ControlledInput';
import { PickerInput } from '../../components/inputs/PickerInput';
import type { ItemControl } from './useItemEditor';

const UNNAMED = '';

interface Props {
  control: ItemControl;
  sections: ChecklistSection[];
  /** Stays a choice even if it holds no item. */
  startedIn: string;
}

/** One of the checklist's sections, or a new one with a field for its name. */
export function SectionInput({ control, sections, startedIn }: Props) {
  const { field } = useController({ control, name: 'section' });
  const [isNew, setNew] = useState(false);
  const choices = [...new Set([...sections, sectionNamed(sections, startedIn)])];
  return (
    <>
      <PickerInput
        label="Section"
        options={[
          ...choices.map(({ name }) => ({ value: name, label: name })),
          { value: UNNAMED, label: 'New section', leading: <Icon icon={ListPlus} /> },
        ]}
        value={isNew ? UNNAMED : sectionNamed(choices, field.value).name}
        onChange={(name) => {
          setNew(name === UNNAMED);
          field.onChange(name);
        }}
      />
      {isNew && (
        <ControlledInput
          control={control}
          name="section"
          label="Section name"
          limit={maxLength.sectionName}
          autoFocus
        />
      )}
    </>
  );
}
