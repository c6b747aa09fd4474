import { MINUTE_MS } from '@wayhuddle/domain';
import { changesBy } from './changes';
import { createWorld, HOME } from './world';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

test('a record that is refused before its trip has been opened comes back as it was typed', async () => {
  const { devices, dice } = createWorld(1, ['mina']);
  const [device] = devices;
  await Promise.all([device.launch(), settle()]);
  device.network.set('cut');
  const taxi = changesBy('mina', HOME, dice.id).expense('Taxi', '12', { payerId: 'stranger' });
  await Promise.all([device.run!.engine.submit([taxi]), settle()]);

  device.kill();
  device.network.set('open');
  await Promise.all([device.launch(), settle()]);
  expect(device.notices).toMatchObject([{ type: 'refused', draft: { title: 'Taxi' } }]);
});
