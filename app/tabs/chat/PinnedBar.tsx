import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { usePinnedMessages } from '../../data/marks';
import { space, THUMB_SIZE } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { useChat } from './ChatContext';
import { FoundMessages, HistoryNotice } from './sheets/FoundMessages';

export const PinnedBar = memo(function PinnedBar() {
  const styles = useStyles();
  const { tripId, people } = useChat();
  const { pinned, isAwaited } = usePinnedMessages(tripId, people);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const hasPins = pinned.length > 0 || isAwaited;
  if (isOpen && !hasPins) close();
  if (!hasPins) return null;
  return (
    <>
      <Tappable
        feedback="fill"
        aria-label="Pinned messages"
        accessibilityHint={pinned[0]?.text}
        onPress={() => setOpen(true)}
        style={styles.bar}
      >
        <Icon icon={Pin} size={16} tone="muted" />
        <View style={styles.preview}>
          <Text variant="small" numberOfLines={1}>
            {pinned[0]?.text ?? 'Pinned messages'}
          </Text>
        </View>
        {pinned.length > 1 && (
          <Text variant="small" tone="muted">
            +{pinned.length - 1}
          </Text>
        )}
        <Icon icon={ChevronRight} size={16} tone="muted" />
      </Tappable>
      <Sheet visible={isOpen} onClose={close} title="Pinned messages" layout="list">
        {isAwaited && <HistoryNotice />}
        <FoundMessages messages={pinned} onLeave={close} drawText={({ text }) => <Text>{text}</Text>} />
      </Sheet>
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: THUMB_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  preview: { flex: 1 },
}));
