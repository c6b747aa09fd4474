import { create } from 'zustand';

/** The stop that the editor saved last, until the list has brought it into sight. */
export const useJustSaved = create<{ stopId: string | null }>(() => ({ stopId: null }));
