import { type Mark, type Message, type Reaction, reactionEmoji, wordingOf } from '@wayhuddle/domain';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { type MenuAction, MenuSheet } from '../../../components/overlays/MenuSheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { attempt } from '../../../data/attempt';
import { pinnersOf, setPinned, toggleReaction } from '../../../data/marks';
import { nameInList } from '../../../data/people';
import { askToBlock } from '../../../parts/askToBlock';
import { copyAndSaySo } from '../../../parts/passOn';
import { radius, space, THUMB_SIZE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { useChat } from '../ChatContext';
import { askToClosePoll, askToDelete } from '../messageActions';

interface Props {
  visible: boolean;
  onClose: () => void;
  message: Message;
  marks: readonly Mark[];
  plans: MenuAction[];
}

export function MessageMenu({ message, marks, plans, ...sheet }: Props) {
  const styles = useStyles();
  const { tripId, userId, people, openSheet, replyTo } = useChat();
  const { id, poll, pollClosed } = message;
  const sender = people.get(message.senderId);
  const mine = marks.find((mark) => mark.userId === userId);
  const otherPinners = pinnersOf(marks, people)
    .filter(({ isMe }) => !isMe)
    .map(({ name }) => name)
    .join(', ');

  function react(emoji: Reaction) {
    sheet.onClose();
    attempt(toggleReaction(tripId, id, emoji));
  }

  return (
    <MenuSheet
      {...sheet}
      title={nameInList(sender)}
      subtitle={message.text}
      actions={[
        { label: 'Reply', icon: Reply, onPress: () => replyTo(id) },
        { label: 'Copy', icon: Copy, onPress: () => copyAndSaySo(wordingOf(message)) },
        {
          label: mine?.pinned ? 'Unpin' : 'Pin',
          icon: mine?.pinned ? PinOff : Pin,
          detail: otherPinners && `Pinned by ${otherPinners}`,
          onPress: () => attempt(setPinned(tripId, id, !mine?.pinned)),
        },
        ...plans,
        marks.some(({ reactions }) => reactions.length > 0) && {
          label: 'See who reacted',
          icon: Users,
          onPress: () => openSheet('reactions', id),
        },
        sender.isMe &&
          poll &&
          !pollClosed && {
            label: 'Close poll',
            icon: Lock,
            onPress: () => attempt(askToClosePoll(tripId, message)),
          },
        !sender.isMe && { label: 'Report', icon: Flag, onPress: () => openSheet('report', id) },
        sender.isMe
          ? {
              label: 'Delete',
              icon: Trash,
              destructive: true,
              onPress: () => attempt(askToDelete(tripId, message)),
            }
          : {
              label: `Block ${sender.name}`,
              icon: Ban,
              destructive: true,
              onPress: () => attempt(askToBlock(sender)),
            },
      ]}
    >
      <View style={styles.reactions}>
        {reactionEmoji.map((emoji) => {
          const isMine = mine?.reactions.includes(emoji) ?? false;
          return (
            <Tappable
              key={emoji}
              role="checkbox"
              aria-checked={isMine}
              aria-label={`React with ${emoji}`}
              onPress={() => react(emoji)}
              style={[styles.reaction, isMine && styles.mine]}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </MenuSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  reactions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  reaction: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.quiet,
  },
  mine: { backgroundColor: palette.main },
  emoji: { fontSize: 22, lineHeight: 28 },
}));
