import { type Leg, type LegEnd, legId, legRule, MINUTE_MS } from '@wayhuddle/domain';
import { HttpsError } from 'firebase-functions/https';
import { PROVIDER_DEADLINE_MS } from '../providers/http';
import type { Route, Router } from '../providers/types';
import { workOrWait } from '../store/claims';
import { inTrip, nextRev, recordIn, synced, transact, tripDoc } from '../store/documents';
import { throttle } from '../store/rateLimits';
import { asMember, readTrip, tripIn } from '../store/trips';
import { signedInCall } from './callable';

const CLAIM_LIFE_MS = PROVIDER_DEADLINE_MS + 2000;

const routes = { name: 'routes', complaint: 'Too many travel times at once.', count: 600, perMs: MINUTE_MS };

function storeLeg(tripId: string, from: LegEnd, to: LegEnd, route: Route | null) {
  const leg: Omit<Leg, 'id' | 'rev'> = {
    fromStopId: from.stopId,
    toStopId: to.stopId,
    ...(route ? { state: 'ok', ...route } : { state: 'unavailable', durationSec: null, mode: null }),
    computedAt: Date.now(),
  };
  return transact(async (transaction) => {
    // The trip may have been purged while the router was at work.
    if (!(await readTrip(transaction, tripId))) return;
    transaction.set(
      inTrip(tripId, 'legs').doc(legId(from, to)),
      { ...leg, ...nextRev, ...synced },
      { merge: true },
    );
  });
}

export const travelTime = (router: Router) =>
  signedInCall('travelTime', async ({ tripId, from, to, afresh }, callerId) => {
    asMember(tripIn(await tripDoc(tripId).get()), callerId);
    if (legRule(from, to) !== 'route') return { leg: null };

    const id = legId(from, to);
    const readLeg = async () => recordIn<'legs'>(await inTrip(tripId, 'legs').doc(id).get());
    const known = await readLeg();
    if (known && (known.state === 'ok' || !afresh)) return { leg: known };

    const isNews = (leg: Leg | undefined): leg is Leg => leg !== undefined && leg.rev !== known?.rev;
    await throttle(routes, callerId);
    await workOrWait(inTrip(tripId, 'legClaims').doc(id), CLAIM_LIFE_MS, async () => {
      if (!isNews(await readLeg())) await storeLeg(tripId, from, to, await router.route(from, to));
    });

    const leg = await readLeg();
    if (!isNews(leg)) throw new HttpsError('unavailable', 'The router gave no answer.');
    return { leg };
  });
