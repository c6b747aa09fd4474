import { mergeEdit, MINUTE_MS } from '@wayhuddle/domain';
import type { Change } from '../../app/sync/engine';
import { changesBy } from './changes';
import { checkConverged } from './checks';
import { createWorld, HOME } from './world';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

export const settle = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

/** Mina's phone, up to date with a trip whose records were written over the past days. */
export async function minaWith({ messages = 0, expenses = 0 }) {
  const world = createWorld(1, ['jonas', 'mina']);
  const { server, dice } = world;
  const [, device] = world.devices;
  const make = changesBy('mina', HOME, dice.id);
  world.addHistory(messages, () => 'Shall we meet at the station at nine?');
  for (let index = 0; index < expenses; index += 1) {
    const at = Date.now() - (index + 1) * 10 * MINUTE_MS;
    const edit = { ...make.expense('Taxi', '12'), changes: {}, at, seen: 0 };
    server.put(edit, { ...mergeEdit(undefined, edit, { authorId: 'mina', now: at })!, rev: 1 }, at);
  }

  async function restart({ isOnline = true } = {}) {
    device.kill();
    device.network.set(isOnline ? 'open' : 'cut');
    device.claimOnline(isOnline);
    void device.launch().then(() => device.look(HOME));
    await settle();
  }
  async function save(...changes: Change[]) {
    const [outcome] = await Promise.allSettled([device.run!.engine.submit(changes), settle()]);
    return outcome.status;
  }
  async function readWholeChat() {
    await Promise.all([device.run!.engine.showMessages(HOME, () => false), settle()]);
  }
  async function expectConverged() {
    await readWholeChat();
    checkConverged(world, device);
  }
  async function readsDuring(action: () => Promise<unknown>) {
    server.reads = 0;
    await action();
    return server.reads;
  }
  const texts = () => device.run!.records('messages', HOME).map(({ text }) => text);

  await restart();
  const { storage } = device;
  return { server, device, storage, make, restart, save, readWholeChat, expectConverged, readsDuring, texts };
}
