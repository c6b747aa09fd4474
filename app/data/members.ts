import { type Invite, INVITE_LIFE_MS } from '@wayhuddle/domain';
import pTimeout from 'p-timeout';
import { newInviteCode } from '../services/ids';
import type { Invites } from '../services/services';
import { tripsScope } from '../sync/ports';
import { account, backend } from './runtime';
import { callServer } from './server';

const PATIENCE = { milliseconds: 15_000 };

/** A trip that was made offline has to reach the server before anyone can be invited to it. */
async function withInvites<Result>(
  tripId: string,
  request: (invites: Invites) => Promise<Result>,
): Promise<Result> {
  const { engine, remote } = account();
  await remote;
  if (engine.find(tripsScope, tripId)?.rev === 0) await engine.flush(tripId);
  return pTimeout(request((await backend()).invites), PATIENCE);
}

/** The trip's live code, if it has one. */
export async function fetchInvite(tripId: string): Promise<Invite | null> {
  const invite = await withInvites(tripId, (invites) => invites.current(tripId));
  return invite && invite.expiresAt > account().engine.clock.now() ? invite : null;
}

export async function createInvite(tripId: string): Promise<Invite> {
  const { engine, userId } = account();
  const expiresAt = engine.clock.now() + INVITE_LIFE_MS;
  const invite = { code: newInviteCode(), tripId, createdBy: userId, expiresAt, revoked: false };
  await withInvites(tripId, (invites) => invites.replace(tripId, invite));
  return invite;
}

export const revokeInvite = (tripId: string): Promise<void> =>
  withInvites(tripId, (invites) => invites.replace(tripId, null));

export async function removeMember(tripId: string, userId: string): Promise<void> {
  await callServer('removeMember', { tripId, userId });
}

/** What the owner has queued goes first, since only an owner may change the trip. */
export async function transferOwnership(tripId: string, userId: string): Promise<void> {
  await account().engine.flush(tripId);
  await callServer('transferOwnership', { tripId, userId });
}
