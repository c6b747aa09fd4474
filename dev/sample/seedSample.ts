import { addDays, DAY_MS, localDay } from '@wayhuddle/domain';
import type { Seeder } from '../seed/seeder';
import { timeOn } from './calendar';
import { message, seedChat } from './chat';
import { expenseOn, seedExpenses } from './expenses';
import { seedItinerary, stopOn } from './itinerary';
import { logins } from './logins';

const { mina, jonas, priya, theo } = logins;

function dates(daysFromToday: number, length: number) {
  const startDate = addDays(localDay(Date.now()), daysFromToday);
  const createdAt = Date.now() + (Math.min(daysFromToday, 0) - 14) * DAY_MS;
  return { startDate, endDate: addDays(startDate, length - 1), createdAt };
}

async function seedCurrentTrip(seed: Seeder) {
  const trip = await seed.trip([mina, jonas, priya, theo], {
    name: 'Seoul to Fukuoka',
    currency: 'KRW',
    ...dates(-4, 9),
  });
  await seed.invite(trip);
  await seedItinerary(seed, trip, await seedChat(seed, trip));
  await seedExpenses(seed, trip);
  await seed.checklist(trip, [
    {
      section: 'Documents',
      text: 'Passport',
      forEveryone: true,
      ticks: { mina: true, jonas: true, priya: true },
    },
    { section: 'Documents', text: 'Japan arrival form', assigneeId: priya.id },
    { section: 'Documents', text: 'Travel insurance', assigneeId: mina.id, checked: true },
    { section: 'Gear', text: 'Plug adapter, type A', assigneeId: mina.id, checked: true },
    { section: 'Gear', text: 'Power bank', assigneeId: theo.id, checked: true },
    { section: 'Gear', text: 'First-aid kit', assigneeId: jonas.id },
    { section: 'Gear', text: 'Umbrella' },
  ]);
}

async function seedUpcomingTrip(seed: Seeder) {
  const trip = await seed.trip([jonas, mina], {
    name: 'Dolomites hut to hut',
    currency: 'EUR',
    ...dates(100, 7),
  });
  const stop = stopOn(trip);
  await seed.stops(trip, [
    stop(1, '08:30', 'Set off from the lake', 'Lago di Braies'),
    stop(3, '16:00', 'A night above the clouds', 'Rifugio Lagazuoi'),
  ]);
  await seed.expenses(trip, [expenseOn(trip)(-105, 'Hut deposits', '180', 'lodging', 'jonas')]);
  await seed.checklist(trip, [
    { section: 'Gear', text: 'Sleeping bag liner', forEveryone: true },
    { section: 'Gear', text: 'Trail map', assigneeId: jonas.id },
  ]);
}

async function seedPastTrip(seed: Seeder) {
  const trip = await seed.trip([priya, mina, theo], {
    name: 'Lisbon long weekend',
    currency: 'EUR',
    ...dates(-180, 4),
  });
  const [stop, expense] = [stopOn(trip), expenseOn(trip)];
  const lastReadAt = timeOn(trip, 4, '21:30');
  await seed.messages(trip, [
    message(timeOn(trip, 4, '21:12'), 'priya', 'Home, and all settled. Where next?'),
    message(lastReadAt, 'mina', 'Come and see Korea'),
  ]);
  await seed.members(
    trip,
    trip.memberIds.map((id) => ({ id, lastReadAt })),
  );
  await seed.stops(trip, [
    stop(2, '10:00-12:30', 'Castle walls', 'São Jorge Castle'),
    stop(2, '15:00', 'Custard tarts by the river', 'Belém Tower'),
  ]);
  await seed.expenses(trip, [
    expense(1, 'Flat in Alfama', '345', 'lodging', 'priya'),
    expense(2, 'Fado dinner', '97.50', 'food', 'mina'),
  ]);
  await seed.payments(trip, [
    { fromId: mina.id, amount: '50', date: trip.endDate },
    { fromId: theo.id, amount: '147.50', date: trip.endDate },
  ]);
}

export async function seedSample(seed: Seeder): Promise<void> {
  for (const login of Object.values(logins)) await seed.user(login.displayName, login);
  await Promise.all([seedCurrentTrip(seed), seedUpcomingTrip(seed), seedPastTrip(seed)]);
}
