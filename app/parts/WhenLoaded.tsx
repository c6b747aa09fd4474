import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Skeleton } from '../components/Skeleton';
import { useIsOnline } from '../data/stores';
import type { ViewState } from '../data/views';

interface Props {
  view: { state: ViewState; records: readonly unknown[] };
  /** As in "Loading the chat". */
  what: string;
  children: ReactNode;
}

/** Keeps an empty state from showing for records that simply have not arrived yet. */
export function WhenLoaded({ view: { state, records }, what, children }: Props) {
  const isOnline = useIsOnline();
  if (state === 'ready' || records.length > 0) return children;
  if (state === 'unread' || isOnline) return <Skeleton label={`Loading ${what}`} />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Needs connection"
      hint={`Connect once to fetch ${what}. After that, no signal is needed.`}
    />
  );
}
