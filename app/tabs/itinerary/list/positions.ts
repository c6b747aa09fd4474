import type { FlashListRef } from '@shopify/flash-list';
import type { NativeScrollEvent } from 'react-native';
import { edgesOf } from '../../../components/List';
import type { Row } from './rows';

/** Scrolled exactly to a header, a list can fall a fraction short and keep the day before stuck. */
export const PAST_THE_EDGE = 2;
/** A row with no more than this showing has been scrolled past. */
const SLIVER = 24;

export type ListRef = FlashListRef<Row>;

export const rowsOf = (list: ListRef): readonly Row[] => list.props.data ?? [];

/** The first row that reaches further down the window than `depth`. */
function rowAt(list: ListRef, depth: number): number {
  let index = Math.max(0, list.getFirstVisibleIndex());
  while (index < rowsOf(list).length - 1 && edgesOf(list, index).bottom <= depth) index += 1;
  return index;
}

export interface Target {
  index: number;
  viewOffset: number;
}

export const topSection = (list: ListRef): string | undefined => rowsOf(list)[rowAt(list, SLIVER)]?.section;

export const isAtEnd = ({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent): boolean =>
  contentOffset.y + layoutMeasurement.height >= contentSize.height - PAST_THE_EDGE;

export const startOf = (list: ListRef, section: string): Target => ({
  index: rowsOf(list).findIndex((row) => row.section === section),
  viewOffset: PAST_THE_EDGE,
});

/** Null for a stop in sight. Otherwise its day comes to the top, from its start if the stop then shows. */
export function wayToStop(list: ListRef, row: Row): Target | null {
  const index = rowsOf(list).indexOf(row);
  const start = startOf(list, row.section);
  const [header, stop] = [edgesOf(list, start.index), edgesOf(list, index)];
  const room = list.getWindowSize().height;
  if (stop.bottom > header.height + SLIVER && stop.bottom <= room) return null;
  return stop.bottom - header.top < room * 0.7 ? start : { index, viewOffset: (stop.height - room) * 0.4 };
}

export function presentPlace(list: ListRef): Target {
  const index = rowAt(list, 0);
  return { index, viewOffset: -edgesOf(list, index).top };
}

/** The place to keep around a tapped header: the header itself, or the first stop below it if it is stuck. */
export function placeAt(list: ListRef, section: string): Target {
  const { index } = startOf(list, section);
  const { top, height } = edgesOf(list, index);
  return top > 0
    ? { index, viewOffset: -top }
    : { index: rowAt(list, height + SLIVER), viewOffset: PAST_THE_EDGE - height };
}
