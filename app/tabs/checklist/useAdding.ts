import type { ChecklistSection } from '@wayhuddle/domain';
import { useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

interface AddingState {
  /** Where the input is. A section that has no items yet exists only here. */
  section: ChecklistSection | null;
  isTyping: boolean;
  error: string | null;
}

export type Adding = StoreApi<AddingState>;

export const startAdding = (adding: Adding, section: ChecklistSection): void =>
  adding.setState({ section: { ...section, items: [] }, isTyping: true });

/** The state of the inline input, kept outside its row, which the list may unmount. */
export function useAdding() {
  const [adding] = useState(() =>
    createStore<AddingState>(() => ({ section: null, isTyping: false, error: null })),
  );
  return { adding, addingTo: useStore(adding, ({ section }) => section) };
}
