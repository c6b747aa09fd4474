import type { FlashListRef } from '@shopify/flash-list';
import { type Edges, edgesOf } from '../../components/List';
import type { Row, Slot } from './rows';

export type ListRef = FlashListRef<Row>;

export function itemsInSight(list: ListRef): Edges[] {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return (list.props.data ?? [])
    .slice(startIndex, endIndex + 1)
    .flatMap(({ type }, offset) => (type === 'item' ? edgesOf(list, startIndex + offset) : []));
}

/** The first row in sight that ends below `y`, or else the last in sight. */
export function indexAt(list: ListRef, y: number): number {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  let index = Math.max(0, startIndex);
  while (index < endIndex && edgesOf(list, index).bottom <= y) index += 1;
  return index;
}

/** The place for an item that is nearest to `y`, and where its line is drawn. */
export function slotNear(list: ListRef, y: number): { slot: Slot; top: number } | undefined {
  const index = indexAt(list, y);
  return [index - 1, index, index + 1]
    .flatMap((near) => {
      const slot = list.props.data?.[near];
      return slot && slot.type !== 'heading' ? [{ slot, top: edgesOf(list, near).top }] : [];
    })
    .sort((a, b) => Math.abs(a.top - y) - Math.abs(b.top - y))[0];
}
