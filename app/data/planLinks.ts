import { groupBy, type PlanCollection, planCollections, type RecordOf } from '@wayhuddle/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { pathOf } from '../sync/ports';
import type { View } from '../sync/replica';
import { useViews } from './stores';

export type PlanRecord = RecordOf<PlanCollection>;

const fromMessages = new WeakMap<View, PlanRecord[]>();

function madeFromMessages(view: View | undefined): PlanRecord[] {
  if (!view) return [];
  const made =
    fromMessages.get(view) ??
    (view as View<PlanCollection>).records.filter(
      ({ sourceMessageId, deleted }) => sourceMessageId && !deleted,
    );
  fromMessages.set(view, made);
  return made;
}

/**
 * The records that were made from each message. It does not ask for them to be read from storage: an open trip does
 * that once the chat is on screen.
 */
export function usePlansByMessage(tripId: string): ReadonlyMap<string | null, PlanRecord[]> {
  const plans = useViews(
    useShallow((views) =>
      planCollections.flatMap((collection) => madeFromMessages(views[pathOf({ collection, tripId })])),
    ),
  );
  return useMemo(() => groupBy(plans, ({ sourceMessageId }) => sourceMessageId), [plans]);
}
