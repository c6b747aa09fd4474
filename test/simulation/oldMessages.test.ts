import { MINUTE_MS, retraction } from '@wayhuddle/domain';
import { chatScope } from '../../app/sync/ports';
import { createWorld, HOME } from './world';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settled = (action: Promise<unknown>) => Promise.all([action, jest.advanceTimersByTimeAsync(MINUTE_MS)]);

test('an old message is found offline without the history in between, and shows its deletion', async () => {
  const world = createWorld(1, ['jonas', 'mina']);
  const [device] = world.devices;
  world.addHistory(3000, () => 'Door code 4821');
  const launch = () => settled(device.launch().then(() => device.look(HOME)));
  const shown = () => device.run!.records('messages', HOME);
  await launch();
  await settled(device.run!.engine.showMessages(HOME, () => false));
  const [pinned, between] = [shown()[5], shown()[1500]];

  device.kill();
  device.network.set('cut');
  device.claimOnline(false);
  await launch();
  const { engine } = device.run!;
  const newest = shown();
  await settled(engine.seekMessages(HOME, [pinned.id]));
  expect(engine.findMessage(HOME, pinned.id)).toEqual(pinned);
  expect(engine.findMessage(HOME, between.id)).toBeUndefined();
  expect(shown()).toEqual(newest);

  await settled(engine.supersede({ ...chatScope(HOME), recordId: pinned.id, changes: retraction }));
  expect(engine.findMessage(HOME, pinned.id)).toMatchObject(retraction);
});
