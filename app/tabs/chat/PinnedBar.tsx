import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { usePinnedMessages } from '../../data/marks';
import { space, THUMB_SIZE } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { useChat } from './ChatContext';
import { FoundMessages, HistoryNotice } from './sheets/FoundMessages';

interface Props {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

export const PinnedBar = memo(function PinnedBar({ isOpen, onOpen, onClose }: Props) {
  const styles = useStyles();
  const { tripId, people } = useChat();
  const { pinned, isAwaited } = usePinnedMessages(tripId, people);
  const hasPins = pinned.length > 0 || isAwaited;
  if (!hasPins && !isOpen) return null;

  function open() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <>
      <Tappable
        feedback="fill"
        aria-label="Pinned messages"
        accessibilityHint={pinned[0]?.text}
        onPress={open}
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
      <Sheet visible={isOpen} onClose={onClose} title="Pinned messages" layout="list">
        {isAwaited && <HistoryNotice />}
        {hasPins ? (
          <FoundMessages messages={pinned} onLeave={onClose} drawText={({ text }) => <Text>{text}</Text>} />
        ) : (
          <EmptyState icon={Pin} title="Nothing is pinned" hint="Hold a message to pin it." />
        )}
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
