import type { ChecklistItem } from '../records/shared';
import { BAND_WIDTH, ITEM_GAP } from './bands';
import { type ChecklistSection, sectionNamed } from './sections';

export type ItemSpot = Pick<ChecklistItem, 'section' | 'position'>;

export interface ItemMove {
  before: ChecklistItem;
  after: ItemSpot;
}

/** Neighbours that have to make room end up at least this far apart, so that the next moves need none. */
const LEAST_NEW_GAP = 2 ** 8;

/** Returns a function that hands out one spot after another at the end of the section named, new or not. */
export function spotsAtEnd(sections: readonly ChecklistSection[]): (sectionName: string) => ItemSpot {
  const known = [...sections];
  const handedOut = new Map<string, number>();
  return (sectionName) => {
    const section = sectionNamed(known, sectionName);
    if (!known.includes(section)) known.push(section);
    const { key, name, rank, items } = section;
    const last = handedOut.get(key) ?? items.at(-1)?.position ?? (rank + 0.5) * BAND_WIDTH;
    handedOut.set(key, last + ITEM_GAP);
    return { section: name, position: last + ITEM_GAP };
  };
}

/** Spaces `count` positions between two neighbours. Where there is only one, they stay close to it. */
function spread(rank: number, count: number, above?: ChecklistItem, below?: ChecklistItem) {
  const floor = above?.position ?? rank * BAND_WIDTH;
  const ceiling = Math.min(below?.position ?? Infinity, (rank + 1) * BAND_WIDTH);
  const widest = Math.floor((ceiling - floor) / (count + 1));
  const gap = !above === !below ? widest : Math.min(widest, ITEM_GAP);
  return { first: above ? floor + gap : ceiling - gap * count, gap };
}

/**
 * What to write to put `item` in `section`, above the item `nextId` or else last. That is the item alone,
 * unless no number is free there: then the nearest neighbours make room.
 */
export function movesToPlace(item: ChecklistItem, section: ChecklistSection, nextId?: string): ItemMove[] {
  const others = section.items.filter(({ id }) => id !== item.id);
  const found = others.findIndex(({ id }) => id === nextId);
  const index = found < 0 ? others.length : found;
  if (nextId === item.id || section.items[index]?.id === item.id) return [];

  for (let reach = 0; ; reach += 1) {
    const from = Math.max(0, index - Math.floor(reach / 2));
    const to = Math.min(others.length, index + Math.ceil(reach / 2));
    const { first, gap } = spread(section.rank, to - from + 1, others[from - 1], others[to]);
    if (gap < (reach === 0 ? 1 : LEAST_NEW_GAP)) continue;
    return [...others.slice(from, index), item, ...others.slice(index, to)].map((before, place) => ({
      before,
      after: { section: section.name, position: first + place * gap },
    }));
  }
}

/** What to write to rename a section in its place. With another section's name, its items join that one. */
export function movesToRename(sections: readonly ChecklistSection[], key: string, typed: string): ItemMove[] {
  const index = sections.findIndex((section) => section.key === key);
  const renamed = sections[index];
  if (!renamed) return [];
  const others = sections.filter((section) => section !== renamed);
  const { name, items } = sectionNamed(others, typed);
  if (name === renamed.name) return [];
  if (items.length > 0) {
    const nextSpot = spotsAtEnd(others);
    return renamed.items.map((before) => ({ before, after: nextSpot(name) }));
  }

  // Sections of one rank are in order of name, so it steps away from such a neighbour to stay on its side.
  const tiesWith = (offset: number) => Number(sections[index + offset]?.rank === renamed.rank);
  const shift = (tiesWith(-1) - tiesWith(1)) * BAND_WIDTH;
  return renamed.items.map((before) => ({
    before,
    after: { section: name, position: before.position + shift },
  }));
}
