import { leadingOptions, tallyReactions, tallyVotes } from '@wayhuddle/domain';
import { useEffect } from 'react';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { useMarksByMessage } from '../../../data/marks';
import { useBlocked } from '../../../data/unread';
import { useViewOf } from '../../../data/views';
import { type MessageSheetName, useChat } from '../ChatContext';
import { planActions } from '../planActions';
import { MessageMenu } from './MessageMenu';
import { ReportSheet } from './ReportSheet';
import { TallySheet } from './TallySheet';

export interface OpenSheet {
  /** Null once it is closed. The message stays, for the sheet to slide out with. */
  name: MessageSheetName | null;
  messageId: string;
}

/** The sheets about one message. They follow it live, and close if it goes, except a report that is being written. */
export function MessageSheets({ name, messageId, onClose }: OpenSheet & { onClose: () => void }) {
  const { tripId } = useChat();
  const message = useViewOf('messages', tripId, ({ records }) =>
    records.findLast(({ id }) => id === messageId),
  );
  const marks = useMarksByMessage(tripId).get(messageId) ?? [];
  const blocked = useBlocked();
  const isGone = !message || (name !== 'report' && (message.retracted || blocked[message.senderId]));
  useEffect(() => {
    if (isGone && name) onClose();
  }, [isGone, name, onClose]);
  if (isGone) return null;

  const votes = message.poll ? tallyVotes(message.poll, marks) : [];
  const leaders = leadingOptions(votes);
  const plans = planActions(tripId, message, leaders);
  const leading = leaders.join(' or ');
  const sheet = (own: MessageSheetName) => ({ visible: name === own, onClose });
  return (
    <>
      <MessageMenu
        {...sheet('menu')}
        message={message}
        marks={marks}
        plans={plans.map((action) => ({ ...action, detail: leading }))}
      />
      <MenuSheet {...sheet('plan')} title={leading} subtitle={message.text} actions={plans} />
      <TallySheet {...sheet('votes')} title="Votes" subtitle={message.text} tallies={votes} />
      <TallySheet
        {...sheet('reactions')}
        title="Reactions"
        subtitle={message.text}
        tallies={tallyReactions(marks)}
      />
      <ReportSheet {...sheet('report')} key={messageId} message={message} />
    </>
  );
}
