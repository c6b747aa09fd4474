import { DAY_MS, MINUTE_MS } from '@wayhuddle/domain';
import { act } from './actions';
import { checkConverged, checkScreens, checkServer } from './checks';
import type { Device } from './device';
import { createWorld } from './world';

/** Five devices live through a seed's mishaps, and then calm. Throws at the first broken guarantee. */
export async function simulate(seed: number, pass: (ms: number) => Promise<unknown>): Promise<void> {
  const world = createWorld(seed, ['mina', 'mina', 'jonas', 'priya', 'tom']);
  const { dice, devices } = world;
  // The jitter between retries.
  Math.random = dice.next;
  world.addHistory(dice.pick([0, 0, 0, 10, 10, 10, 100, 110, 130, 420]), () =>
    'Old'.padEnd(dice.pick([0, 0, 0, 600]), '.'),
  );
  for (const device of devices) {
    device.clock.skew = dice.pick([0, 0, DAY_MS, -DAY_MS]);
    if (dice.chance(0.7)) void device.launch();
  }

  let device = devices[0];
  for (let steps = dice.pick([30, 50, 110]); steps > 0; steps -= 1) {
    if (dice.chance(0.5)) device = dice.pick(devices);
    act(world, device);
    await pass(dice.chance(0.005) ? 6 * MINUTE_MS : dice.below(dice.pick([20, 300, 300, 6000])));
    checkScreens(world, device);
  }

  async function calmDown(those: Device[]) {
    await pass(2 * MINUTE_MS);
    // A damaged chunk is found only by reading it, and its chat then starts again from the end.
    for (let round = 0; round < 2; round += 1) {
      for (const each of those) {
        for (const { id } of each.run!.records('trips')) {
          each.look(id);
          void each.run!.engine.showMessages(id, () => false);
        }
      }
      await pass(MINUTE_MS);
    }
    checkServer(world);
    for (const each of those) {
      checkConverged(world, each);
      checkScreens(world, each);
    }
  }

  for (const each of devices) {
    each.writesUntilKill = each.storage.capacity = Infinity;
    each.network.set('open');
    void each.launch();
  }
  await calmDown(devices);

  // What a device has stored must be as good as what it held in memory.
  const restarted = devices.filter(
    (each) => each === device || each.wasDamaged || each.storage.hasOverflowed,
  );
  for (const each of restarted) {
    each.kill();
    each.storage.hasOverflowed = false;
    void each.launch();
  }
  await calmDown(restarted);
}
