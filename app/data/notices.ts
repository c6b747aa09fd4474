import { StackActions } from '@react-navigation/native';
import type { AnyRecord, TripDetails } from '@wayhuddle/domain';
import { inform } from '../components/overlays/dialogs';
import { showToast } from '../components/overlays/toasts';
import { countOf } from '../locale/words';
import { rootNavigation } from '../navigation/rootNavigation';
import { editorRoutes } from '../navigation/routes';
import type { Notice } from '../sync/notices';
import { createsTrip, type Entry } from '../sync/outbox';
import { tripsScope } from '../sync/ports';
import { account } from './runtime';
import { setTripPrefs, tripPrefs } from './tripPrefs';

const REFUSAL_TOAST_MS = 12_000;

const givenUp = new Set<string>();

/** Someone who leaves or deletes a trip need not be told that they lost it. */
export async function whileGivingUp(tripIds: string[], action: () => Promise<void>): Promise<void> {
  for (const tripId of tripIds) givenUp.add(tripId);
  await action().finally(() => tripIds.forEach((tripId) => givenUp.delete(tripId)));
}

function nameOf(record: AnyRecord | undefined): string | undefined {
  if (!record) return undefined;
  if ('title' in record) return record.title;
  if ('name' in record) return record.name;
  return 'section' in record ? record.text : undefined;
}

/** The way back to a refused record as it was typed, where it has an editor. */
function reopener({ collection, tripId, recordId, initial }: Entry, draft: AnyRecord | undefined) {
  if (!draft) return undefined;
  if (collection === 'trips') {
    const params = { tripId: initial ? undefined : tripId, draft: draft as TripDetails };
    return () => rootNavigation.navigate('TripEditor', params);
  }
  if ('senderId' in draft && initial && draft.text) {
    return () => {
      const chatDraft = [draft.text, tripPrefs(tripId).chatDraft].filter(Boolean).join('\n');
      setTripPrefs(tripId, { lastTab: 'chat', chatDraft });
      rootNavigation.navigate('TripHome', { tripId }, { pop: true });
    };
  }
  if (!(collection in editorRoutes)) return undefined;
  const route = editorRoutes[collection as keyof typeof editorRoutes];
  return () => rootNavigation.dispatch(StackActions.push(route, { tripId, recordId, draft }));
}

/** The toast can outlast its trip, and a trip's screens cannot open without it. */
function reopenIfKept(entry: Entry, reopen: () => void) {
  if (createsTrip(entry) || account().engine.find(tripsScope, entry.tripId)) reopen();
  else showToast({ message: 'You are no longer in that trip' });
}

export function announce(notice: Notice): void {
  if (notice.type === 'refused') {
    const name = nameOf(notice.draft);
    const [entry] = notice.entries;
    const reopen = reopener(entry, notice.draft);
    showToast({
      message: `${name ? `“${name}” was not saved` : 'Not saved'}. ${notice.reason}`,
      durationMs: REFUSAL_TOAST_MS,
      mustBeSeen: true,
      ...(reopen && { actionLabel: 'Reopen', onAction: () => reopenIfKept(entry, reopen) }),
    });
  } else if (notice.type === 'damaged') {
    void inform({
      title: 'Some changes could not be read',
      message: `This device’s storage was damaged, and ${countOf(notice.count, 'unsent change')} with it. Check what you added last.`,
    });
  } else if (!givenUp.has(notice.tripId)) {
    const unsent = notice.entries.filter(({ collection }) => collection !== 'members').length;
    const lost = unsent > 0 ? ` ${countOf(unsent, 'change')} of yours could not be sent.` : '';
    void inform({
      title: `You are no longer in ${notice.trip ? `“${notice.trip.name}”` : 'one of your trips'}`,
      message: `You were removed, or the trip was deleted, so it has been cleared from this device.${lost}`,
    });
  }
}
