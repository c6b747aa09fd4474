import { z } from 'zod';
import { create } from 'zustand';
import { tripTabs } from '../navigation/routes';
import { readStored } from '../sync/stored';
import type { Vault } from '../sync/vault';
import { accountIfAny } from './runtime';

const prefsSchema = z.object({
  lastTab: z.enum(tripTabs).catch('chat'),
  compactItinerary: z.boolean().catch(false),
  chatDraft: z.string().catch(''),
  chatReplyToId: z.string().nullable().catch(null),
  checklistDraft: z.string().catch(''),
  /** Late joiners whom the user chose not to include in earlier expenses. */
  leftOutOfEarlier: z.array(z.string()).catch([]),
});

/** What this device alone remembers about a trip. It is erased with the trip. */
type TripPrefs = z.infer<typeof prefsSchema>;

const defaults = prefsSchema.parse({});
const usePrefs = create<Partial<Record<string, TripPrefs>>>(() => ({}));
const keyOf = (tripId: string) => `trip/${tripId}/prefs`;

export async function loadTripPrefs(vault: Vault): Promise<void> {
  const keys = vault.keys('trip/').filter((key) => key.endsWith('/prefs'));
  const stored = await vault.read(keys);
  usePrefs.setState(
    Object.fromEntries(keys.map((key, index) => [key, readStored(prefsSchema, stored[index])])),
    true,
  );
}

export const tripPrefs = (tripId: string): TripPrefs => usePrefs.getState()[keyOf(tripId)] ?? defaults;

export const useTripPref = <Name extends keyof TripPrefs>(tripId: string, name: Name): TripPrefs[Name] =>
  usePrefs((all) => (all[keyOf(tripId)] ?? defaults)[name]);

export function setTripPrefs(tripId: string, changes: Partial<TripPrefs>): void {
  usePrefs.setState({ [keyOf(tripId)]: { ...tripPrefs(tripId), ...changes } });
  // With storage full they still hold until the app closes, which is not worth an error on every keystroke.
  accountIfAny()
    ?.vault.write(() => [[keyOf(tripId), JSON.stringify(tripPrefs(tripId))]])
    .catch(() => undefined);
}
