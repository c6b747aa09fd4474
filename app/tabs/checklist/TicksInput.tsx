import { useController } from 'react-hook-form';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { InputFrame } from '../../components/inputs/InputFrame';
import { ListRow } from '../../components/ListRow';
import { nameInList, type Person } from '../../data/people';
import type { ItemControl } from './useItemEditor';

/** Each member's tick on an item for everyone. */
export function TicksInput({ control, members }: { control: ItemControl; members: Person[] }) {
  const { value: ticks, onChange } = useController({ control, name: 'ticks' }).field;
  return (
    <InputFrame label="Who has it" hint="It is done when every member is ticked.">
      <Card divided>
        {members.map((member) => {
          const isTicked = ticks[member.id] === true;
          return (
            <ListRow
              key={member.id}
              role="checkbox"
              aria-checked={isTicked}
              title={nameInList(member)}
              leading={<Avatar name={member.name} hue={member.hue} />}
              trailing={<CheckMark checked={isTicked} />}
              onPress={() => onChange({ ...ticks, [member.id]: !isTicked })}
            />
          );
        })}
      </Card>
    </InputFrame>
  );
}
