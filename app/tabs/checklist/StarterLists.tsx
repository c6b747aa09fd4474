import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { attempt } from '../../data/attempt';
import { addStarterList } from '../../data/checklist';
import { starters } from './starters';
import type { Adding } from './useAdding';

/** Offered for as long as the checklist has no item. */
export function StarterLists({ tripId, adding }: { tripId: string; adding: Adding }) {
  return (
    <View>
      <SectionHeading title="Or begin with a starter list" />
      <Card divided>
        {starters.map(({ value, label, ...row }) => (
          <ListRow
            key={value}
            {...row}
            title={label}
            onPress={() => {
              adding.setState({ section: null, isTyping: false });
              attempt(addStarterList(tripId, value));
            }}
          />
        ))}
      </Card>
    </View>
  );
}
