import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { attempt } from '../../data/attempt';
import { addStarterList } from '../../data/checklist';
import { starters } from './starters';

export function EmptyChecklist({ tripId, onAdd }: { tripId: string; onAdd: () => void }) {
  return (
    <EmptyState icon={ListChecks} title="Nothing to pack yet" hint="List what to bring, and who brings it.">
      <Button label="Add first item" icon={Plus} onPress={onAdd} />
      <View>
        <SectionHeading title="Or begin with a starter list" />
        <Card divided>
          {starters.map(({ value, label, ...row }) => (
            <ListRow
              key={value}
              {...row}
              title={label}
              onPress={() => attempt(addStarterList(tripId, value))}
            />
          ))}
        </Card>
      </View>
    </EmptyState>
  );
}
