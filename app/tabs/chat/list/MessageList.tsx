import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { useFirstUnread } from '../../../data/unread';
import { type Destination, useChat } from '../ChatContext';
import { useChatRequest } from '../chatRequests';
import { MessageRow } from '../message/MessageRow';
import { CatchUpButtons } from './CatchUpButtons';
import type { ChatRow } from './chatRows';
import { OlderNotice } from './OlderNotice';
import { useChatRows } from './useChatRows';
import { END_PADDING, useFollowEnd } from './useFollowEnd';
import { useReadTracking } from './useReadTracking';
import { useRestNearTop } from './useRestNearTop';

const HIGHLIGHT_MS = 2500;
const FROM_BOTTOM = { startRenderingFromBottom: true };
const keyOf = ({ message }: ChatRow) => message.id;
const typeOf = ({ message }: ChatRow) => (message.poll ? 'poll' : 'text');

interface Props {
  destination: Destination;
  isWatched: boolean;
}

export function MessageList({ destination, isWatched }: Props) {
  const { tripId, goTo } = useChat();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const firstUnread = useFirstUnread(tripId);
  const sought = typeof destination === 'string' ? undefined : destination;
  const [start] = useState(destination === 'unread' ? firstUnread : sought);

  // The divider stays put while the user reads, and moves to whatever they miss.
  const [dividerId, setDividerId] = useState(firstUnread?.id);
  if (!isWatched && firstUnread && firstUnread.id !== dividerId) setDividerId(firstUnread.id);

  const { rows, hasNewer, awaitsOlder, showOlder, showNewer } = useChatRows(tripId, start, dividerId);
  const indexOf = (id?: string) => (id ? rows.findLastIndex(({ message }) => message.id === id) : -1);
  const startIndex = indexOf(start?.id);
  const end = useFollowEnd(list, {
    opensAtEnd: !start,
    hasNewer,
    firstUnreadIndex: indexOf(firstUnread?.id),
    onOverflow: () => firstUnread?.id === start?.id || goTo('unread'),
  });
  const watchTop = useRestNearTop(showOlder);
  useReadTracking(tripId, list, isWatched);
  useChatRequest('showEnd', tripId, () => end.isAtEnd || goTo('end'));

  const [litId, setLitId] = useState(sought?.id);
  useEffect(() => {
    const timer = setTimeout(() => setLitId(undefined), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, []);

  const draw = useCallback(
    ({ item }: { item: ChatRow }) => <MessageRow {...item} isSought={item.message.id === litId} />,
    [litId],
  );

  if (rows.length === 0 && !awaitsOlder) {
    return (
      <EmptyState
        icon={MessageCircle}
        title="Say hello to your group"
        hint="Talk the plan over, or put it to a vote. With no signal, messages wait and send themselves."
      />
    );
  }
  return (
    <>
      <List
        ref={list}
        testID="messages"
        data={rows}
        renderItem={draw}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={startIndex < 0 ? undefined : startIndex}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onEndReached={showNewer}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => {
          end.onScroll(nativeEvent);
          watchTop(nativeEvent);
        }}
        onCommitLayoutEffect={end.onLayout}
        // A browser takes any scrolling for a drag, even that of an arriving message.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {awaitsOlder && (!end.isAtEnd || rows.length === 0) && <OlderNotice />}
      {end.isAtEnd === false && <CatchUpButtons />}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: END_PADDING } });
