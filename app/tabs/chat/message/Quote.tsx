import type { Message } from '@wayhuddle/domain';
import { View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useMessage } from '../../../data/chatHistory';
import { useBlocked } from '../../../data/unread';
import { space, THUMB_SIZE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { useChat } from '../ChatContext';

interface Props {
  messageId: string;
  /** Goes before the sender's name. */
  lead?: string;
  isInverted?: boolean;
  onLongPress?: () => void;
}

function whyEmpty(original: Message | null | undefined): string {
  if (original === undefined) return 'An earlier message';
  return !original || original.retracted ? 'Deleted message' : 'Message from someone you blocked';
}

/** Drawn from the original itself, so that deleting it, or blocking its sender, empties every quote of it. */
export function Quote({ messageId, lead, isInverted, onLongPress }: Props) {
  const styles = useStyles();
  const { tripId, people, goTo } = useChat();
  const original = useMessage(tripId, messageId);
  const blocked = useBlocked();
  const tone = isInverted ? 'onMainMuted' : 'muted';

  if (!original || original.retracted || blocked[original.senderId]) {
    return (
      <View style={styles.quote}>
        <Text variant="small" tone={tone} style={styles.empty}>
          {whyEmpty(original)}
        </Text>
      </View>
    );
  }
  return (
    <Tappable
      accessibilityHint="Goes to the quoted message"
      onPress={() => goTo(original)}
      onLongPress={onLongPress}
      style={styles.quote}
    >
      <Text variant="caption" weight="bold" tone={tone} numberOfLines={1}>
        {lead}
        {people.get(original.senderId).name}
      </Text>
      <Text variant="small" tone={tone} numberOfLines={1}>
        {original.text}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  quote: {
    minHeight: THUMB_SIZE,
    justifyContent: 'center',
    marginVertical: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 3,
    borderColor: palette.inputEdge,
  },
  empty: { fontStyle: 'italic' },
}));
