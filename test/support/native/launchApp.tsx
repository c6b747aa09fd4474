import { render } from '@testing-library/react-native';
import { addDays, localDay, recordKinds, type TripCollection } from '@wayhuddle/domain';
import { createApp } from '../../../app/App';
import { STORAGE_ROOT } from '../../../app/sync/vault';
import { at, defaults } from '../../../dev/seed/defaults';
import { Dice } from '../../simulation/dice';
import { Network } from '../../simulation/network';
import { Server } from '../../simulation/server';
import { MemoryStorage } from '../../simulation/storage';

export const tripId = 'busan';

function serverWithTrip() {
  const server = new Server();
  const startDate = localDay(Date.now());
  const details = { name: 'Busan by the sea', startDate, endDate: addDays(startDate, 2), currency: 'KRW' };
  for (const id of ['Mina', 'Jonas']) server.addUser(id);
  server.createTrip({ tripId, authorId: 'Mina', details });
  const { trip } = server.join('Jonas', tripId);

  function add(collection: TripCollection, fields: object) {
    const filled = { ...defaults[collection]({ trip, time: Date.now(), index: 0 }, fields), ...fields };
    server.put({ collection, tripId }, recordKinds[collection].schema.parse(filled));
  }
  add('messages', { senderId: 'Jonas', text: 'Fish market first?' });
  add('messages', { text: 'Dinner?', poll: { options: ['Noodles', 'Barbecue'], multiple: false } });
  add('stops', { id: 'breakfast', title: 'Breakfast', ...at('Jagalchi Market') });
  add('expenses', { id: 'taxi', title: 'Taxi' });
  add('expenses', { title: 'Coffee', deleted: true, deletedBy: 'Jonas' });
  add('checklist', { id: 'adapter', text: 'Adapter' });
  return server;
}

/** The whole app, on a server in memory. It needs Jest's fake timers. */
export function launchApp({ isSignedIn = true, storage = new MemoryStorage() } = {}) {
  const server = serverWithTrip();
  const remote = new Network(server, new Dice(1), 'Mina').remote();
  const reportError = jest.fn();
  if (isSignedIn) storage.values.set(`${STORAGE_ROOT}/user`, 'Mina');
  const App = createApp({
    storage,
    reportError,
    watchNetwork: jest.fn(),
    links: { terms: 'https://a.test', privacy: 'https://b.test', support: 'https://c.test' },
    loadBackend: async () => ({
      call: remote.call,
      remoteFor: () => remote,
      invites: { current: async () => null, replace: jest.fn() },
      signIn: jest.fn(),
      signOut: jest.fn(),
      watchUser: () => jest.fn(),
    }),
  });
  render(<App />);
  return { server, reportError };
}
