import { create } from 'zustand';
import type { SyncStatus } from '../sync/engine';
import type { View } from '../sync/replica';

interface Session {
  phase: 'starting' | 'signedOut' | 'signedIn';
  /** Empty while signed out. */
  userId: string;
  /** Set when the app could not start. */
  failure?: Error;
}

export const useSession = create<Session>(() => ({ phase: 'starting', userId: '' }));

/** The engine's latest view of each collection, by path. */
export const useViews = create<Partial<Record<string, View>>>(() => ({}));

export const useSyncStatus = create<SyncStatus>(() => ({ isOnline: true, waiting: [] }));

export const useUserId = (): string => useSession(({ userId }) => userId);

export const useIsOnline = (): boolean => useSyncStatus(({ isOnline }) => isOnline);
