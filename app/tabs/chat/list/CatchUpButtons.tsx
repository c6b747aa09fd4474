import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { badgeText } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { useUnreadCount } from '../../../data/unread';
import { space } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { useChat } from '../ChatContext';

/** Floats over a conversation that is not at its end. */
export function CatchUpButtons() {
  const styles = useStyles();
  const { tripId, goTo } = useChat();
  const unread = useUnreadCount(tripId);
  return (
    <View style={styles.buttons}>
      {unread > 0 && (
        <Button
          small
          label={`${badgeText(unread)} new ${unread === 1 ? 'message' : 'messages'}`}
          onPress={() => goTo('unread')}
          style={styles.unread}
        />
      )}
      <IconButton
        icon={ArrowDown}
        iconSize={20}
        label="Go to the newest message"
        onPress={() => goTo('end')}
        style={styles.end}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  unread: { flexShrink: 1 },
  end: {
    borderWidth: 1,
    borderColor: palette.inputEdge,
    backgroundColor: palette.card,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
}));
