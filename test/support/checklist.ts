import type { ChecklistItem } from '@wayhuddle/domain';

/** An item whose id is its text. */
export const itemCalled = (text: string, fields: Partial<ChecklistItem> = {}): ChecklistItem => ({
  id: text,
  text,
  section: 'Gear',
  position: 0,
  checked: false,
  assigneeId: null,
  forEveryone: false,
  ticks: {},
  sourceMessageId: null,
  deleted: false,
  deletedBy: null,
  rev: 1,
  fieldTimes: {},
  createdAt: 0,
  createdBy: 'mina',
  updatedAt: 0,
  updatedBy: 'mina',
  ...fields,
});
