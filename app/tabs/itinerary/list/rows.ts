import type { Slot } from '@wayhuddle/domain';

/** The section for stops that a change of the trip's dates has left behind. Every other section is named by its day. */
export const OUTSIDE = 'outside';

export type Row = { key: string; section: string } & (
  | { type: 'header'; dayNumber: number; isCompact: boolean }
  | { type: 'empty' }
  | { type: 'end' }
  | { type: 'fullStop' | 'compactStop'; slot: Slot; index: number; count: number }
);

export const headerKey = (section: string): string => `header ${section}`;

interface Layout {
  rows: Row[];
  sections: string[];
  /** Where each of `sections` begins in `rows`. */
  headerIndices: number[];
}

/** The full and the compact view have the same rows, so a place in one is the same place in the other. */
export function layOut(days: readonly string[], schedule: readonly Slot[], isCompact: boolean): Layout {
  const bySection = new Map<string, Slot[]>(days.map((day) => [day, []]));
  const outside: Slot[] = [];
  for (const slot of schedule) (bySection.get(slot.stop.date) ?? outside).push(slot);
  if (outside.length > 0) bySection.set(OUTSIDE, outside);

  const type = isCompact ? 'compactStop' : 'fullStop';
  const rows: Row[] = [];
  const headerIndices: number[] = [];
  bySection.forEach((slots, section) => {
    headerIndices.push(rows.length);
    rows.push({
      type: 'header',
      key: headerKey(section),
      section,
      dayNumber: headerIndices.length,
      isCompact,
    });
    if (slots.length === 0) rows.push({ type: 'empty', key: `empty ${section}`, section });
    slots.forEach((slot, index) => {
      rows.push({ type, key: slot.stop.id, section, slot, index, count: slots.length });
    });
  });
  // The room below the last stop is a row, since a jump to a row stops short of a list's padding.
  rows.push({ type: 'end', key: 'end', section: rows.at(-1)?.section ?? OUTSIDE });
  return { rows, headerIndices, sections: [...bySection.keys()] };
}
