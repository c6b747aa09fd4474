import type { Message } from '@wayhuddle/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { List } from '../../../components/List';
import { NoticeStrip } from '../../../components/NoticeStrip';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../data/stores';
import { space } from '../../../theme/metrics';
import { useChat } from '../ChatContext';
import { dayAndTime } from '../message/timeLabels';

interface Props {
  messages: readonly Message[];
  drawText: (message: Message) => ReactNode;
  onLeave: () => void;
}

/** Messages out of their conversation. A tap goes to its place there. */
export function FoundMessages({ messages, drawText, onLeave }: Props) {
  const { people, goTo } = useChat();

  function visit(message: Message) {
    onLeave();
    goTo(message);
  }

  function draw({ item }: { item: Message }) {
    const { name, hue } = people.get(item.senderId);
    return (
      <Tappable testID="found-message" feedback="fill" onPress={() => visit(item)} style={styles.row}>
        <Avatar name={name} hue={hue} />
        <View style={styles.fill}>
          <View style={styles.heading}>
            <Text variant="small" weight="bold">
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {dayAndTime(item.sentAt)}
            </Text>
          </View>
          {drawText(item)}
        </View>
      </Tappable>
    );
  }

  return (
    <List
      data={messages}
      renderItem={draw}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** For a list that may still lack older messages. */
export function HistoryNotice() {
  return useIsOnline() ? (
    <NoticeStrip icon={Clock} message="Older messages are still arriving" />
  ) : (
    <NoticeStrip message="Older messages are not on this device yet. Connect to fetch them." />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  fill: { flex: 1 },
});
