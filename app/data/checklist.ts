import {
  type ChecklistItem,
  type ChecklistSection,
  checklistSections,
  movesToPlace,
  movesToRename,
  spotsAtEnd,
  starterItems,
  type StarterKind,
  toggledTick,
} from '@wayhuddle/domain';
import pLimit from 'p-limit';
import { newId } from '../services/ids';
import { createRecords, type NewFields, updateRecords } from './records';
import { account } from './runtime';
import { withoutDeleted } from './views';

export const blankItem = {
  text: '',
  checked: false,
  assigneeId: null,
  forEveryone: false,
  ticks: {},
  sourceMessageId: null,
};

const inTurn = pLimit(1);

/** Each change of order starts from the list as the one before left it, however quickly it follows. */
function withList<Result>(
  tripId: string,
  change: (sections: ChecklistSection[], records: readonly ChecklistItem[]) => Promise<Result>,
): Promise<Result> {
  return inTurn(() => {
    const view = account().engine.view({ collection: 'checklist', tripId });
    return change(checklistSections(withoutDeleted(view).records), view.records);
  });
}

/** A section with all that it holds now, of which the screen may show only a part. */
const whole = (shown: ChecklistSection, sections: ChecklistSection[]): ChecklistSection =>
  sections.find(({ key }) => key === shown.key) ?? { ...shown, items: [] };

/** Resolves with the ids of the new items. */
export const addItems = (
  tripId: string,
  section: ChecklistSection,
  texts: string[],
  assigneeId: string | null,
): Promise<string[]> =>
  withList(tripId, async (sections) => {
    const nextSpot = spotsAtEnd([whole(section, sections)]);
    const items = texts.map((text) => ({
      ...blankItem,
      ...nextSpot(section.name),
      id: newId(),
      text,
      assigneeId,
    }));
    await createRecords('checklist', tripId, items);
    return items.map(({ id }) => id);
  });

/** Resolves with how many of its items the checklist lacked. */
export const addStarterList = (tripId: string, kind: StarterKind): Promise<number> =>
  withList(tripId, async (sections, records) => {
    const nextSpot = spotsAtEnd(sections);
    const items = starterItems(kind, records).map((item) => ({
      ...blankItem,
      ...item,
      ...nextSpot(item.section),
    }));
    await createRecords('checklist', tripId, items);
    return items.length;
  });

export const changeItem = (
  tripId: string,
  before: ChecklistItem,
  after: Partial<NewFields<'checklist'>>,
): Promise<void> => updateRecords('checklist', tripId, [{ before, after }]);

export const toggleItem = (tripId: string, item: ChecklistItem): Promise<void> =>
  changeItem(tripId, item, toggledTick(item, account().userId));

/** Puts an item above the item `nextId`, or else last in the section. */
export const moveItem = (
  tripId: string,
  itemId: string,
  section: ChecklistSection,
  nextId?: string,
): Promise<void> =>
  withList(tripId, async (sections, records) => {
    const item = records.find(({ id }) => id === itemId);
    if (item) await updateRecords('checklist', tripId, movesToPlace(item, whole(section, sections), nextId));
  });

export const renameSection = (tripId: string, key: string, name: string): Promise<void> =>
  withList(tripId, (sections) => updateRecords('checklist', tripId, movesToRename(sections, key, name)));

export const setItemsDeleted = (tripId: string, itemIds: string[], deleted: boolean): Promise<void> =>
  withList(tripId, (_sections, records) => {
    const ids = new Set(itemIds);
    const updates = records.filter(({ id }) => ids.has(id)).map((before) => ({ before, after: { deleted } }));
    return updateRecords('checklist', tripId, updates);
  });
