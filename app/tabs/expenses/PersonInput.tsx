import { Avatar } from '../../components/Avatar';
import type { FrameProps } from '../../components/inputs/InputFrame';
import { PickerInput } from '../../components/inputs/PickerInput';
import { nameInList, type People } from '../../data/people';
import { standingLabel } from './wording';

interface Props extends FrameProps {
  people: People;
  value: string;
  onChange: (personId: string) => void;
  /** Who else can be chosen, though no longer on the trip. */
  also: readonly (string | undefined)[];
}

export function PersonInput({ people, value, also, ...field }: Props) {
  const named = [...also, value].flatMap((id) => (id ? [people.get(id)] : []));
  const options = [...new Set([...people.travellers, ...named])].map((person) => ({
    value: person.id,
    label: nameInList(person),
    detail: standingLabel(person),
    leading: <Avatar name={person.name} hue={person.hue} />,
  }));
  return (
    <PickerInput
      {...field}
      options={options}
      value={value && people.get(value).id}
      searchLabel="Search people"
    />
  );
}
