import CloudOff from 'lucide-react-native/icons/cloud-off';
import { NoticeStrip } from '../components/NoticeStrip';
import { useSyncStatus } from '../data/stores';
import { syncSummary } from '../data/syncSummary';

/** Shows only while changes cannot get out. */
export function SyncStrip({ rounded }: { rounded?: boolean }) {
  const message = useSyncStatus(syncSummary);
  return message ? <NoticeStrip icon={CloudOff} message={message} rounded={rounded} /> : null;
}
