import type { Invite, Trip } from '@wayhuddle/domain';
import { useEffect, useState } from 'react';
import { confirm } from '../../components/overlays/dialogs';
import { createInvite, fetchInvite, revokeInvite } from '../../data/members';
import { useIsOnline } from '../../data/stores';
import { useAction } from '../../parts/useAction';

/** The trip's live code, asked of the server each time: a remembered one might have been revoked. */
export function useInvite(trip: Trip) {
  const [invite, setInvite] = useState<Invite | null | 'loading' | 'unreachable'>('loading');
  const [tries, setTries] = useState(0);
  const isOnline = useIsOnline();

  // Removing a member revokes the code, hence the member count.
  useEffect(() => {
    let isCurrent = true;
    void fetchInvite(trip.id)
      .catch(() => 'unreachable' as const)
      .then((found) => isCurrent && setInvite(found));
    return () => {
      isCurrent = false;
    };
  }, [trip.id, trip.memberIds.length, isOnline, tries]);

  const create = useAction(async () => setInvite(await createInvite(trip.id)));
  const revoke = useAction(async () => {
    const isSure = await confirm({
      title: 'Revoke this code?',
      message: 'Nobody will be able to join with it. Those who already did stay in the trip.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (!isSure) return;
    await revokeInvite(trip.id);
    setInvite(null);
  });

  function tryAgain() {
    setInvite('loading');
    setTries(tries + 1);
  }

  return { invite, create, revoke, tryAgain };
}
