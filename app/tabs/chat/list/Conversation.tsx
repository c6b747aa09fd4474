import { countSentBy, type Message } from '@wayhuddle/domain';
import { memo, useCallback, useEffect, useState } from 'react';
import { Skeleton } from '../../../components/Skeleton';
import { useOlderMessages } from '../../../data/chatHistory';
import { useReadUpTo } from '../../../data/unread';
import { useView, useViewOf } from '../../../data/views';
import { WhenLoaded } from '../../../parts/WhenLoaded';
import { type Destination, useChat } from '../ChatContext';
import { MessageList } from './MessageList';
import { FIRST_PAGE } from './useChatRows';

/** How long the server may keep the chat from opening at the right place. After that it opens with what is here. */
const PATIENCE_MS = 2000;

interface Props {
  destination: Destination;
  isWatched: boolean;
}

export const Conversation = memo(function Conversation(props: Props) {
  const { tripId } = useChat();
  const view = useView('messages', tripId);
  const { destination } = props;
  // A pin or a quote can lead further back than the view reaches.
  const holdsDestination = () =>
    typeof destination === 'string' || view.records.some(({ id }) => id === destination.id);
  const [isOpen, setOpen] = useState(
    () => view.state === 'unfetched' || (destination !== 'unread' && holdsDestination()),
  );

  const readUpTo = useReadUpTo(tripId);
  const opensAt = typeof destination === 'string' ? readUpTo : destination.sentAt;
  const reachesBack = useCallback(
    (messages: readonly Message[]) => isOpen || countSentBy(messages, opensAt) >= FIRST_PAGE,
    [isOpen, opensAt],
  );
  const isAwaited = useOlderMessages(tripId, reachesBack);
  const knowsMarker = useViewOf('members', tripId, ({ state }) => state === 'ready');
  const knowsMarks = useViewOf('marks', tripId, ({ state }) => state !== 'unread');
  const isFetched = view.state === 'ready';
  if (!isOpen && isFetched && knowsMarker && knowsMarks && !isAwaited) setOpen(true);

  // Each page that arrives earns the server more time.
  const oldestId = view.records[0]?.id;
  const couldOpen = !isOpen && isFetched && holdsDestination();
  useEffect(() => {
    if (!couldOpen) return;
    const timer = setTimeout(() => setOpen(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [couldOpen, oldestId]);

  if (!isOpen) return <Skeleton label="Loading the chat" />;
  return (
    <WhenLoaded view={view} what="the chat">
      <MessageList {...props} />
    </WhenLoaded>
  );
});
