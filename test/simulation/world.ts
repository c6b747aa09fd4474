import { type Message, MINUTE_MS } from '@wayhuddle/domain';
import type { Change } from '../../app/sync/engine';
import { chatScope } from '../../app/sync/ports';
import { changesBy } from './changes';
import { Device } from './device';
import { Dice } from './dice';
import type { Run } from './run';
import { Server } from './server';

/** A change that somebody made, and what they were told about it. */
export interface Deed {
  device: Device;
  run: Run;
  change: Change;
  /** `unsure` until the engine says that it is saved: a kill or a full disk can leave it so. */
  state: 'unsure' | 'saved' | 'undone';
  /** Whether the server has grounds to refuse it. */
  isRisky?: boolean;
  isHeld?: boolean;
  /** Its author chose to leave the trip without it. */
  isGivenUp?: boolean;
  /** The record as its author saw it. */
  saw?: object;
}

export const HOME = 'home';

/** A server with one trip, whose first member owns it, and a device for each name given. */
export function createWorld(seed: number, owners: string[]) {
  const dice = new Dice(seed);
  const server = new Server();
  const details = { name: 'Home', startDate: '2099-05-01', endDate: '2099-05-05', currency: 'KRW' };
  server.createTrip({ tripId: HOME, authorId: owners[0], details });
  for (const userId of new Set(owners)) {
    server.addUser(userId);
    server.join(userId, HOME);
  }

  /** Old messages, in batches that each share one time. */
  function addHistory(count: number, text: () => string) {
    const make = changesBy(owners[0], HOME, dice.id);
    for (let sequence = 0; sequence < count; sequence += 1) {
      const sentAt = Date.now() - Math.ceil((count - sequence) / 7) * 10 * MINUTE_MS + 0.123;
      const { recordId: id, initial } = make.message(text(), { sentAt, sequence, rev: 1 });
      server.put(chatScope(HOME), { id, ...initial } as Message, sentAt);
    }
  }

  const devices = owners.map((userId, index) => new Device(`${userId}${index}`, userId, server, dice));
  return { dice, server, devices, addHistory, deeds: [] as Deed[] };
}
export type World = ReturnType<typeof createWorld>;
