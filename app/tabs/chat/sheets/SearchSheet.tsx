import { excerptOf, maxLength, type Message, searchMessages } from '@wayhuddle/domain';
import Search from 'lucide-react-native/icons/search';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorText } from '../../../components/inputs/ErrorText';
import { SearchInput } from '../../../components/inputs/SearchInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { useOlderMessages } from '../../../data/chatHistory';
import { useBlocked } from '../../../data/unread';
import { useView } from '../../../data/views';
import { countOf } from '../../../locale/words';
import { space } from '../../../theme/metrics';
import { useChat } from '../ChatContext';
import { FoundMessages, HistoryNotice } from './FoundMessages';

const onlyTheWholeChat = () => false;

interface Props {
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps its words while closed, so that the next result is a tap away. */
export const SearchSheet = memo(function SearchSheet({ isOpen, onClose }: Props) {
  const [search, setSearch] = useState('');
  const isTooLong = search.trim().length > maxLength.search;
  const sought = useDeferredValue(isTooLong ? '' : search.trim());
  return (
    <Sheet visible={isOpen} onClose={onClose} title="Search chat" layout="list">
      <View style={styles.inset}>
        <SearchInput
          label="Search messages"
          value={search}
          onChangeText={setSearch}
          autoFocus
          selectTextOnFocus
        />
        <ErrorText message={isTooLong ? `Use at most ${maxLength.search} characters` : null} />
      </View>
      <Results search={sought} onLeave={onClose} />
    </Sheet>
  );
});

const Results = memo(function Results({ search, onLeave }: { search: string; onLeave: () => void }) {
  const { tripId } = useChat();
  const { records, state } = useView('messages', tripId);
  const blocked = useBlocked();
  const isPartial = useOlderMessages(tripId, onlyTheWholeChat) || state !== 'ready';
  const found = searchMessages(records, search).filter(({ senderId }) => !blocked[senderId]);
  return (
    <>
      {isPartial && <HistoryNotice />}
      {found.length > 0 ? (
        <>
          <Text role="status" variant="small" tone="muted" style={styles.inset}>
            {countOf(found.length, 'message')}
          </Text>
          {/* Each search starts at the top of its results. */}
          <FoundMessages
            key={search}
            messages={found}
            onLeave={onLeave}
            drawText={(message) => <Excerpt message={message} search={search} />}
          />
        </>
      ) : search ? (
        <EmptyState
          icon={Search}
          title={isPartial ? 'No matches so far' : 'No matches'}
          hint="Check the spelling, or try a shorter word."
        />
      ) : (
        <EmptyState
          icon={Search}
          title="Find a message"
          hint="Type a word or two from it. Capitals and accents do not matter."
        />
      )}
    </>
  );
});

const Excerpt = memo(function Excerpt({ message, search }: { message: Message; search: string }) {
  const { before, match, after } = excerptOf(message, search);
  return (
    <Text tone="muted" numberOfLines={2}>
      {before}
      <Text weight="bold">{match}</Text>
      {after}
    </Text>
  );
});

const styles = StyleSheet.create({
  inset: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
