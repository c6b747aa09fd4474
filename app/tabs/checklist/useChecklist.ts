import { checklistSections, inSectionOrder, isItemFor } from '@wayhuddle/domain';
import { useMemo, useState } from 'react';
import { useWhileActive } from '../../data/useWhileActive';
import { useUserId } from '../../data/stores';
import { useTrip } from '../../data/trips';
import { useRecords } from '../../data/views';
import type { TabProps } from '../../navigation/routes';
import { checklistRows } from './rows';
import { useAdding } from './useAdding';

export function useChecklist({ tripId, isActive }: TabProps) {
  const userId = useUserId();
  const { memberIds } = useTrip(tripId);
  const { adding, addingTo } = useAdding();
  const [isMineOnly, setMineOnly] = useState(false);

  const view = useWhileActive(useRecords('checklist', tripId), isActive);

  const sections = useMemo(() => {
    const stored = checklistSections(view.records);
    const isUnstored = addingTo && !stored.some(({ key }) => key === addingTo.key);
    return isUnstored ? [...stored, addingTo].sort(inSectionOrder) : stored;
  }, [view.records, addingTo]);

  const { rows, progress } = useMemo(() => {
    if (!isMineOnly) return checklistRows(sections, memberIds, addingTo?.key);
    const mine = sections
      .map((section) => ({ ...section, items: section.items.filter((item) => isItemFor(item, userId)) }))
      .filter(({ key, items }) => items.length > 0 || key === addingTo?.key);
    return checklistRows(mine, [userId], addingTo?.key);
  }, [sections, isMineOnly, memberIds, userId, addingTo]);

  // The empty state has no filter to turn off.
  if (isMineOnly && sections.length === 0) setMineOnly(false);

  return { view, sections, rows, progress, adding, isMineOnly, setMineOnly };
}

export type Checklist = ReturnType<typeof useChecklist>;
