import { type ChecklistItem, type ChecklistSection, isItemDone } from '@wayhuddle/domain';

interface InSection {
  key: string;
  section: ChecklistSection;
}

type HeadingRow = InSection & { type: 'heading'; done: number };
export type ItemRow = InSection & { type: 'item'; item: ChecklistItem; isDone: boolean };
/** The one `input` has a type of its own, so that the list never recycles it into another section. */
type AddRow = InSection & { type: 'add' | 'input'; item?: undefined };

export type Row = HeadingRow | ItemRow | AddRow;

/** A row that an item can be put above. Above an add row is last in its section. */
export type Slot = ItemRow | AddRow;

/** The list from top to bottom. An item for everyone counts as done once all of `memberIds` have ticked it. */
export function checklistRows(sections: ChecklistSection[], memberIds: readonly string[], inputKey?: string) {
  const rows: Row[] = [];
  const progress = { done: 0, total: 0 };
  for (const section of sections) {
    const heading: HeadingRow = { type: 'heading', key: `heading ${section.key}`, section, done: 0 };
    rows.push(heading);
    for (const item of section.items) {
      const isDone = isItemDone(item, memberIds);
      if (isDone) heading.done += 1;
      rows.push({ type: 'item', key: item.id, section, item, isDone });
    }
    const type = section.key === inputKey ? 'input' : 'add';
    rows.push({ type, key: `${type} ${section.key}`, section });
    progress.done += heading.done;
    progress.total += section.items.length;
  }
  return { rows, progress };
}

/** Where "Move up" and "Move down" lead. From the edge of a section, that is into the next one. */
export function slotsAround(
  rows: readonly Row[],
  itemId: string,
): Partial<Record<'up' | 'own' | 'down', Slot>> {
  const slots = rows.filter((row) => row.type !== 'heading');
  const index = slots.findIndex(({ key }) => key === itemId);
  return index < 0 ? {} : { up: slots[index - 1], own: slots[index], down: slots[index + 2] };
}
