import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

type Request = 'search' | 'showEnd';

const useRequests = create<Partial<Record<string, Request>>>(() => ({}));

/** For the trip's menu and the poll editor, which are outside the tab. It waits until the tab is there to take it. */
export const askChatTo = (request: Request, tripId: string): void =>
  useRequests.setState({ [tripId]: request });

export function useChatRequest(request: Request, tripId: string, handle: () => void): void {
  const isAsked = useRequests((all) => all[tripId] === request);
  const onAsked = useEffectEvent(handle);
  useEffect(() => {
    if (!isAsked) return;
    useRequests.setState({ [tripId]: undefined });
    onAsked();
  }, [isAsked, tripId]);
}
