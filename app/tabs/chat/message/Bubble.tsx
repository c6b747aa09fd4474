import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import { Keyboard, View } from 'react-native';
import { lightHaptic } from '../../../components/haptics';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { pinnersOf } from '../../../data/marks';
import { radius, space, THUMB_SIZE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { useChat } from '../ChatContext';
import type { ChatRow } from '../list/chatRows';
import { MessageText } from './MessageText';
import { PollOptions } from './PollOptions';
import { Quote } from './Quote';
import { sentLabel } from './timeLabels';

export function Bubble({ message, startsRun, endsRun, delivery, marks }: ChatRow) {
  const styles = useStyles();
  const { people, openSheet } = useChat();
  const { id, poll, retracted, replyToId } = message;
  const { name, isMe } = people.get(message.senderId);
  const isInverted = isMe && !poll && !retracted;
  const quietTone = isInverted ? 'onMainMuted' : 'muted';
  const isPinned = pinnersOf(marks, people).length > 0;
  const shape = [styles.bubble, endsRun && (isMe ? styles.tailRight : styles.tailLeft)];

  function openMenu() {
    lightHaptic();
    openSheet('menu', id);
  }

  if (retracted) {
    return (
      <View style={shape}>
        <Text variant="small" tone="muted" style={styles.deleted}>
          {isMe ? 'You' : name} deleted a message
        </Text>
      </View>
    );
  }
  return (
    <Tappable
      role="group"
      aria-label={`Message from ${isMe ? 'you' : name}`}
      // A screen reader goes through its parts, and finds the menu among the text's actions.
      accessible={false}
      onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : openMenu())}
      onLongPress={openMenu}
      style={[shape, isInverted ? styles.inverted : styles.plain, poll && styles.wide]}
    >
      {!isMe && startsRun && (
        <Text variant="caption" weight="bold" numberOfLines={1}>
          {name}
        </Text>
      )}
      {replyToId && <Quote messageId={replyToId} isInverted={isInverted} onLongPress={openMenu} />}
      <MessageText
        text={message.text}
        tone={isInverted ? 'onMain' : 'text'}
        weight={poll ? 'bold' : undefined}
        onMenu={openMenu}
      />
      {poll && <PollOptions message={message} poll={poll} marks={marks} onLongPress={openMenu} />}
      <View style={styles.foot}>
        {isPinned && (
          <View accessible role="img" aria-label="Pinned">
            <Icon icon={Pin} size={12} tone={quietTone} />
          </View>
        )}
        {delivery !== 'sent' && (
          <Icon icon={delivery === 'failed' ? CircleAlert : Clock} size={13} tone={quietTone} />
        )}
        <Text variant="caption" tone={quietTone} align="right" style={styles.time}>
          {delivery === 'sent' ? sentLabel(message) : delivery}
        </Text>
        {isMe && delivery === 'sent' && (
          <View accessible role="img" aria-label="sent">
            <Icon icon={Check} size={14} tone={quietTone} />
          </View>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    flexShrink: 1,
    minWidth: THUMB_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: palette.line,
  },
  plain: { backgroundColor: palette.card, userSelect: 'none' },
  inverted: { backgroundColor: palette.main, borderColor: palette.main, userSelect: 'none' },
  wide: { width: 360 },
  tailLeft: { borderBottomLeftRadius: space.xs },
  tailRight: { borderBottomRightRadius: space.xs },
  deleted: { fontStyle: 'italic' },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  time: { flexShrink: 1 },
}));
