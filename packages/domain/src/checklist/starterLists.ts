import type { ChecklistItem } from '../records/shared';
import { foldForSearch } from '../text';

/** By section: what each traveller needs, and what one can bring for the group. */
type StarterList = Record<string, { each: string[]; one: string[] }>;

const starterLists = {
  overseas: {
    Documents: {
      each: ['Passport', 'Visa or entry form', 'Travel insurance'],
      one: ['Bookings saved offline'],
    },
    Money: { each: ['Card that works abroad'], one: ['Local cash for the first day'] },
    Gear: { each: ['Phone charger', 'eSIM or roaming plan'], one: ['Plug adapter', 'Power bank'] },
    Health: { each: ['Own medicines'], one: ['First-aid kit'] },
  },
  domestic: {
    Documents: { each: ['ID or driving licence'], one: ['Tickets', 'Bookings saved offline'] },
    Gear: { each: ['Phone charger', 'Rain jacket'], one: ['Power bank', 'A game for the evening'] },
    Food: { each: ['Water bottle'], one: ['Snacks for the way'] },
    Health: { each: ['Own medicines', 'Wash bag'], one: ['First-aid kit'] },
  },
  backpacking: {
    Documents: { each: ['ID or driving licence'], one: ['Permits and hut bookings', 'Maps saved offline'] },
    Gear: {
      each: ['Backpack with rain cover', 'Sleeping bag', 'Head torch', 'Worn-in boots', 'Rain jacket'],
      one: ['Power bank'],
    },
    Food: { each: ['Water bottle'], one: ['Water filter', 'Stove and lighter'] },
    Health: { each: ['Own medicines'], one: ['First-aid kit', 'Blister plasters'] },
  },
} satisfies Record<string, StarterList>;

export type StarterKind = keyof typeof starterLists;

type StarterItem = Pick<ChecklistItem, 'section' | 'text' | 'forEveryone'> & { id?: string };

/**
 * What a starter list adds to a checklist's `records`, deleted ones included. An item's id comes from its
 * text while that id is free, so two people who pick a list at the same time get it once.
 */
export function starterItems(kind: StarterKind, records: readonly ChecklistItem[]): StarterItem[] {
  const takenIds = new Set(records.map(({ id }) => id));
  const listed = new Set(records.filter(({ deleted }) => !deleted).map(({ text }) => foldForSearch(text)));
  return Object.entries(starterLists[kind]).flatMap(([section, { each, one }]) =>
    [...each, ...one]
      .filter((text) => !listed.has(foldForSearch(text)))
      .map((text) => {
        const id = `starter-${text.toLowerCase().replaceAll(' ', '-')}`;
        return { section, text, forEveryone: each.includes(text), ...(!takenIds.has(id) && { id }) };
      }),
  );
}
