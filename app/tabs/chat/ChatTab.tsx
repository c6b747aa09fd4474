import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../components/hooks/useBottomInset';
import { usePeopleOf } from '../../data/people';
import { useUserId } from '../../data/stores';
import { setTripPrefs } from '../../data/tripPrefs';
import { useTrip } from '../../data/trips';
import { useViewOf } from '../../data/views';
import type { TabProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { type Chat, ChatContext, type Destination } from './ChatContext';
import { useChatRequest } from './chatRequests';
import { Composer } from './Composer';
import { Conversation } from './list/Conversation';
import { useIsWatched } from './list/useIsWatched';
import { PinnedBar } from './PinnedBar';
import { MessageSheets, type OpenSheet } from './sheets/MessageSheets';
import { SearchSheet } from './sheets/SearchSheet';

export function ChatTab({ tripId, isActive }: TabProps) {
  const userId = useUserId();
  const people = usePeopleOf(useTrip(tripId));
  // A chat's first messages open it anew, at the first unread one.
  const stage = useViewOf('messages', tripId, ({ state, records }) => `${state} ${records.length > 0}`);
  const bottomInset = useBottomInset();
  const input = useRef<TextInput>(null);
  const [visit, setVisit] = useState({ number: 0, destination: 'unread' as Destination });
  const [sheet, setSheet] = useState<OpenSheet>();
  // These two cover the conversation, so nothing counts as read while one is open.
  const [cover, setCover] = useState<'search' | 'pins'>();
  const isWatched = useIsWatched(isActive && !cover);
  const showPins = useCallback(() => setCover('pins'), []);
  const uncover = useCallback(() => setCover(undefined), []);
  const closeSheet = useCallback(() => setSheet((open) => open && { ...open, name: null }), []);
  useChatRequest('search', tripId, () => setCover('search'));

  const chat = useMemo<Chat>(
    () => ({
      tripId,
      userId,
      people,
      goTo: (destination) => setVisit(({ number }) => ({ number: number + 1, destination })),
      openSheet(name, messageId) {
        Keyboard.dismiss();
        setSheet({ name, messageId });
      },
      replyTo(messageId) {
        setTripPrefs(tripId, { chatReplyToId: messageId });
        input.current?.focus();
      },
    }),
    [tripId, userId, people],
  );

  return (
    <ChatContext value={chat}>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        enabled={isActive}
        // The composer's room for the home bar may lie behind the keyboard.
        keyboardVerticalOffset={space.md - bottomInset}
        style={styles.fill}
      >
        <PinnedBar isOpen={cover === 'pins'} onOpen={showPins} onClose={uncover} />
        <View
          // A browser would turn the end of a long press into a tap on the sheet that it has just opened.
          onTouchEnd={(event) => sheet?.name && event.cancelable && event.preventDefault()}
          style={styles.fill}
        >
          {/* A jump draws a fresh list around its destination, and so costs the same however far it goes. */}
          <Conversation
            key={`${visit.number} ${stage}`}
            destination={visit.destination}
            isWatched={isWatched}
          />
        </View>
        <Composer input={input} isActive={isActive} />
      </KeyboardAvoidingView>
      <SearchSheet isOpen={cover === 'search'} onClose={uncover} />
      {sheet && <MessageSheets {...sheet} onClose={closeSheet} />}
    </ChatContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
