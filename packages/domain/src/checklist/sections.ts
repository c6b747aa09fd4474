import { groupBy } from '../groupBy';
import type { ChecklistItem } from '../records/shared';
import { compareText } from '../text';
import { RANK_GAP, rankAt } from './bands';

export const DEFAULT_SECTION = 'General';

export interface ChecklistSection {
  key: string;
  name: string;
  rank: number;
  items: ChecklistItem[];
}

/** The same for names that differ only in case or spacing. */
export const sectionKey = (name: string): string => name.normalize('NFKC').replace(/\s/g, '').toUpperCase();

// People who are offline can pick the same number, so both orders end in something that cannot be equal.
const inItemOrder = (a: ChecklistItem, b: ChecklistItem) =>
  a.position - b.position || compareText(a.id, b.id);

export const inSectionOrder = (a: ChecklistSection, b: ChecklistSection): number =>
  a.rank - b.rank || compareText(a.key, b.key);

/** The list as every device shows it, whatever order its items arrived in. */
export function checklistSections(items: readonly ChecklistItem[]): ChecklistSection[] {
  const spellings = [...groupBy(items, ({ section }) => section)].sort(([a], [b]) => compareText(a, b));
  const sections = new Map<string, ChecklistSection>();
  for (const [name, spelledSo] of spellings) {
    const key = sectionKey(name);
    const known = sections.get(key);
    const all = spelledSo.concat(known?.items ?? []).sort(inItemOrder);
    sections.set(key, { key, name: known?.name ?? name, rank: rankAt(all[0]?.position ?? 0), items: all });
  }
  return [...sections.values()].sort(inSectionOrder);
}

/** The section that a typed name means: one of `sections`, or else a new and empty one below them. */
export function sectionNamed(sections: readonly ChecklistSection[], typed: string): ChecklistSection {
  const key = sectionKey(typed);
  const name = typed.trim().replace(/\s+/g, ' ');
  const rank = (sections.at(-1)?.rank ?? 0) + RANK_GAP;
  return sections.find((section) => section.key === key) ?? { key, name, rank, items: [] };
}
