import { CountBadge } from '../../components/CountBadge';
import { useUnreadCount } from '../../data/unread';

export function UnreadBadge({ tripId }: { tripId: string }) {
  return <CountBadge count={useUnreadCount(tripId)} />;
}
