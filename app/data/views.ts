import type { Collection, RecordOf, SharedCollection } from '@wayhuddle/domain';
import { useLayoutEffect, useState } from 'react';
import { pathOf } from '../sync/ports';
import type { View } from '../sync/replica';
import { accountIfAny } from './runtime';
import { useViews } from './stores';

export type ViewState = View['state'];

const unread: View<never> = { records: [], state: 'unread', isWhole: false };

/** Follows one value of a collection, so that a component draws again only when that value changes. */
export function useViewOf<C extends Collection, Value>(
  collection: C,
  tripId: string,
  select: (view: View<C>) => Value,
): Value {
  const path = pathOf({ collection, tripId });
  useLayoutEffect(() => {
    const engine = accountIfAny()?.engine;
    if (engine?.view({ collection, tripId }).state === 'unread') void engine.show({ collection, tripId });
  }, [collection, tripId]);
  return useViews((views) => select(views[path] ?? unread));
}

/** A collection with waiting changes applied, deleted records included. An unchanged record stays the same object. */
export const useView = <C extends Collection>(collection: C, tripId: string): View<C> =>
  useViewOf(collection, tripId, (view) => view);

/** A collection as it was once it had loaded, for a screen that need not draw again for every change. */
export function useFirstView<C extends Collection>(collection: C, tripId: string): View<C> {
  const [first, setFirst] = useState<View<C>>();
  const view = useViewOf(collection, tripId, (latest) => first ?? latest);
  if (!first && view.state === 'ready') setFirst(view);
  return view;
}

const liveViews = new WeakMap<object, unknown>();

export function withoutDeleted<C extends SharedCollection>(view: View<C>): View<C> {
  const live = liveViews.get(view) ?? {
    ...view,
    records: view.records.filter((record: RecordOf<C>) => !record.deleted),
  };
  liveViews.set(view, live);
  return live as View<C>;
}

/** A trip's shared records that are not deleted, in no particular order. */
export const useRecords = <C extends SharedCollection>(collection: C, tripId: string): View<C> =>
  useViewOf(collection, tripId, withoutDeleted);
