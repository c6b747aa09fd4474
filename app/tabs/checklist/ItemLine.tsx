import { type ChecklistItem, isTickedBy } from '@wayhuddle/domain';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CardSegment } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { People } from '../../data/people';
import { space, THUMB_SIZE } from '../../theme/metrics';
import { everyoneSummary } from './assignees';
import { LEADING_WIDTH } from './rowMetrics';

export type ItemActions = Record<'toggle' | 'edit' | 'openMenu', (item: ChecklistItem) => void>;

interface Props {
  item: ChecklistItem;
  isDone: boolean;
  userId: string;
  people: People;
  actions: ItemActions;
}

export function ItemLine({ item, isDone, userId, people, actions }: Props) {
  const isTicked = isTickedBy(item, userId);
  const assignee = item.assigneeId && !item.forEveryone ? people.get(item.assigneeId) : null;
  const detail = item.forEveryone ? everyoneSummary(item, people.members) : null;
  const whose = assignee ? `assigned to ${assignee.name}` : detail;
  return (
    <View style={styles.line}>
      <Tappable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={item.text}
        onPress={() => actions.toggle(item)}
        style={styles.box}
      >
        <CheckMark checked={isTicked} />
      </Tappable>
      <Tappable
        aria-label={`Edit ${item.text}${whose ? `, ${whose}` : ''}`}
        onPress={() => actions.edit(item)}
        onLongPress={() => actions.openMenu(item)}
        style={styles.body}
      >
        <View style={styles.words}>
          <Text tone={isDone ? 'muted' : 'text'} style={isDone && styles.done}>
            {item.text}
          </Text>
          {detail && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        {assignee && <Avatar name={assignee.name} hue={assignee.hue} />}
      </Tappable>
      <Tappable
        aria-label={`Options for ${item.text}`}
        onPress={() => actions.openMenu(item)}
        style={styles.handle}
      >
        <Icon icon={GripVertical} size={18} tone="muted" />
      </Tappable>
    </View>
  );
}

export const ListedItem = memo(function ListedItem({
  isFirst,
  isLifted,
  ...line
}: Props & Record<'isFirst' | 'isLifted', boolean>) {
  return (
    <CardSegment
      testID="checklist-item"
      position={isFirst ? 'first' : 'middle'}
      style={isLifted && styles.leftBehind}
    >
      <ItemLine {...line} />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: 51, flexDirection: 'row' },
  box: { width: LEADING_WIDTH, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  words: { flex: 1 },
  leftBehind: { opacity: 0.4 },
  done: { textDecorationLine: 'line-through' },
  // Without `touchAction`, a browser scrolls the list in place of the drag.
  handle: { width: THUMB_SIZE, alignItems: 'center', justifyContent: 'center', touchAction: 'none' },
});
