import type { ChecklistItem } from '../records/shared';

export const isTickedBy = (item: ChecklistItem, userId: string): boolean =>
  item.forEveryone ? item.ticks[userId] === true : item.checked;

/** Only the ticks of `memberIds` count, so someone who left holds nothing up, and someone who joins does. */
export const isItemDone = (item: ChecklistItem, memberIds: readonly string[]): boolean =>
  item.forEveryone ? memberIds.every((id) => item.ticks[id]) : item.checked;

export const isItemFor = (item: ChecklistItem, userId: string): boolean =>
  item.forEveryone || item.assigneeId === userId;

/** The change that a tap on an item's box makes. */
export function toggledTick(item: ChecklistItem, userId: string): Partial<ChecklistItem> {
  const isTicked = !isTickedBy(item, userId);
  return item.forEveryone ? { ticks: { [userId]: isTicked } } : { checked: isTicked };
}
