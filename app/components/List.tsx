import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useState } from 'react';
import { whenIdle } from './whenIdle';

/** How far beyond its window a list keeps rows ready for a scroll. */
const DRAW_AHEAD = 250;
/** An anchored list would keep a new top row out of sight, and scroll after a top row that is moved. */
const UNANCHORED = { disabled: true };

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'drawDistance'> {
  /** Drops the rows that are out of sight, ahead of a change that redraws every row. */
  isSparse?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A recycled list that shows one screenful first, and draws the rows around it when the app is idle. */
export function List<Item>({ isSparse, ...props }: ListProps<Item>) {
  // A list holds the row that it opens on only briefly, and the rows above must be measured by then.
  const [drawsAhead, setDrawsAhead] = useState(props.initialScrollIndex !== undefined);
  useEffect(() => void whenIdle().then(() => setDrawsAhead(true)), []);
  return (
    <FlashList
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
      drawDistance={drawsAhead && !isSparse ? DRAW_AHEAD : 0}
    />
  );
}

export interface Edges {
  top: number;
  bottom: number;
  height: number;
}

/** A row's edges, measured from the top of the list's window. The list knows them for unmounted rows too. */
export function edgesOf<Item>(list: FlashListRef<Item>, index: number): Edges {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, bottom: top + height, height };
}
