import { tallyReactions } from '@wayhuddle/domain';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { attempt } from '../../../data/attempt';
import { toggleReaction } from '../../../data/marks';
import { countOf } from '../../../locale/words';
import { radius, space, THUMB_SIZE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { useChat } from '../ChatContext';
import type { ChatRow } from '../list/chatRows';
import { linkTo } from '../planActions';

/** A message's reactions, and links to the records that were made from it. */
export function MessageChips({ message, marks, plans, style }: ChatRow & { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { tripId, userId, openSheet } = useChat();
  const reactions = tallyReactions(marks);
  if (reactions.length + plans.length === 0) return null;
  return (
    <View style={[style, styles.tucked]}>
      {reactions.map(({ label: emoji, userIds }) => {
        const isMine = userIds.includes(userId);
        return (
          <Tappable
            key={emoji}
            role="checkbox"
            aria-checked={isMine}
            aria-label={`${emoji} ${countOf(userIds.length, 'reaction')}`}
            onPress={() => attempt(toggleReaction(tripId, message.id, emoji))}
            onLongPress={() => openSheet('reactions', message.id)}
            style={styles.target}
          >
            <View style={[styles.reaction, isMine && styles.mine]}>
              <Text variant="small" weight="medium">
                {emoji} {userIds.length}
              </Text>
            </View>
          </Tappable>
        );
      })}
      {plans.map((plan) => (
        <Chip key={plan.id} {...linkTo(tripId, plan)} style={styles.link} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tucked: { marginVertical: -space.xs },
  target: { minWidth: THUMB_SIZE, minHeight: THUMB_SIZE, justifyContent: 'center' },
  reaction: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.chip,
    backgroundColor: palette.chip,
  },
  mine: { borderColor: palette.main, backgroundColor: palette.card },
  link: { marginVertical: 0 },
}));
