import { foldForSearch } from '@wayhuddle/domain';
import type { ReactNode } from 'react';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export interface PinnedGroup<Value extends string = string> {
  title: string;
  values: readonly Value[];
  /** The heading above all other options. */
  restTitle: string;
}

/** What a picker lists for a search: options, with headings as strings. Labels that begin with it lead. */
export function pickerRows<Value extends string>(
  options: readonly PickerOption<Value>[],
  pinned: PinnedGroup<Value> | undefined,
  search: string,
): readonly (PickerOption<Value> | string)[] {
  const wanted = foldForSearch(search.trim());
  if (wanted) {
    const words = wanted.split(/\s+/);
    const found = options.filter(({ label, detail = '' }) => {
      const text = foldForSearch(`${label} ${detail}`);
      return words.every((word) => text.includes(word));
    });
    const leading = found.filter(({ label }) => foldForSearch(label).startsWith(wanted));
    return [...new Set([...leading, ...found])];
  }
  const top = [...new Set(pinned?.values)].flatMap((value) =>
    options.filter((option) => option.value === value),
  );
  if (!pinned || top.length === 0) return options;
  const rest = options.filter((option) => !top.includes(option));
  return [pinned.title, ...top, ...(rest.length > 0 ? [pinned.restTitle, ...rest] : [])];
}
