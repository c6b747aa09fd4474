import { countSentBy, type Message, messagesIn, type Stretch } from '@wayhuddle/domain';
import { useCallback, useMemo, useState } from 'react';
import { useOlderMessages } from '../../../data/chatHistory';
import { useMarksByMessage } from '../../../data/marks';
import { useUndelivered } from '../../../data/messages';
import { usePlansByMessage } from '../../../data/planLinks';
import { useBlocked } from '../../../data/unread';
import { useView } from '../../../data/views';
import { chatRows, wasNeverSeen } from './chatRows';

export const FIRST_PAGE = 60;
const LATER_PAGES = 100;

/** The rows around a message, or at the chat's end. They grow a page at a time in either direction. */
export function useChatRows(tripId: string, start: Message | undefined, firstUnreadId: string | undefined) {
  const { records } = useView('messages', tripId);
  const blocked = useBlocked();
  const undelivered = useUndelivered(tripId);
  const marks = useMarksByMessage(tripId);
  const plans = usePlansByMessage(tripId);

  const [stretch, setStretch] = useState<Stretch>(() => {
    const anchor = start?.rev ? start : records[countSentBy(records, Infinity) - 1];
    return { around: anchor?.sentAt ?? 0, before: FIRST_PAGE, after: start?.rev ? FIRST_PAGE : Infinity };
  });
  const isShown = useCallback(
    (message: Message) => !blocked[message.senderId] && !wasNeverSeen(message, message.id in undelivered),
    [blocked, undelivered],
  );
  const { messages, hasNewer, lacksOlder } = useMemo(
    () => messagesIn(records, stretch, isShown),
    [records, stretch, isShown],
  );
  // Having reached the chat's end, the rows take in whatever arrives.
  if (!hasNewer && stretch.after !== Infinity) setStretch({ ...stretch, after: Infinity });

  const fillsStretch = useCallback(
    (all: readonly Message[]) => !messagesIn(all, { ...stretch, after: 0 }, isShown).lacksOlder,
    [stretch, isShown],
  );
  const awaitsOlder = useOlderMessages(tripId, fillsStretch);
  // A full page's first message only tells the second what it follows, so that the top row keeps its look later.
  const rows = useMemo(
    () => chatRows(messages, { firstUnreadId, undelivered, marks, plans }).slice(lacksOlder ? 0 : 1),
    [messages, lacksOlder, firstUnreadId, undelivered, marks, plans],
  );

  function showOlder() {
    if (!lacksOlder) setStretch((now) => ({ ...now, before: now.before + LATER_PAGES }));
  }
  function showNewer() {
    if (hasNewer) setStretch((now) => ({ ...now, after: now.after + LATER_PAGES }));
  }

  return { rows, hasNewer, awaitsOlder, showOlder, showNewer };
}
