import { FORMER_MEMBER_NAME, type RecordOf, type SharedCollection } from '@wayhuddle/domain';
import Info from 'lucide-react-native/icons/info';
import { NoticeStrip } from '../components/NoticeStrip';
import { useUserId } from '../data/stores';
import { useTrip } from '../data/trips';

interface Props {
  tripId: string;
  editor: Record<'opened' | 'current', RecordOf<SharedCollection> | undefined>;
}

/** Tells the person in an editor that someone else got to the record first, and what saving will do. */
export function ChangedMeanwhile({ tripId, editor: { opened, current } }: Props) {
  const { people } = useTrip(tripId);
  const userId = useUserId();
  if (!opened || !current || current.updatedAt === opened.updatedAt) return null;
  const authorId = current.deletedBy ?? current.updatedBy;
  if (authorId === userId) return null;
  const name = people[authorId] ?? FORMER_MEMBER_NAME;
  const message = current.deleted
    ? `${name} just deleted this. Saving brings it back.`
    : `${name} just changed this too. Saving overwrites only what you changed.`;
  return <NoticeStrip icon={Info} message={message} />;
}
