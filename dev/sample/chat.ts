import { MINUTE_MS, type Trip } from '@wayhuddle/domain';
import { newId } from '../seed/defaults';
import type { Draft, Seeder } from '../seed/seeder';
import { timeOn } from './calendar';
import type { Login } from './logins';

export const message = (sentAt: number, senderId: Login, text: string, more?: Draft<'messages'>) => ({
  sentAt,
  senderId,
  text,
  ...more,
});

/** Returns the id of the poll that chose tonight's dinner. */
export async function seedChat(seed: Seeder, trip: Trip): Promise<string> {
  const now = Date.now();
  const ago = (minutes: number) => now - minutes * MINUTE_MS;
  const on = (day: number, clock: string) => timeOn(trip, day, clock);
  const ids = { booked: newId(), cards: newId(), pancake: newId(), door: newId(), dinner: newId() };

  await seed.messages(trip, [
    message(
      on(-5, '19:12'),
      'mina',
      'Flights are booked. Three nights in Seoul, one in Busan, then over to Fukuoka',
      { id: ids.booked },
    ),
    message(on(-5, '19:15'), 'theo', 'It is really happening'),
    message(on(-5, '19:31'), 'priya', 'Do we need transit cards, or will a bank card do?', { id: ids.cards }),
    message(on(-5, '19:34'), 'jonas', 'Some reading for the plane: https://en.wikivoyage.org/wiki/Busan'),
    message(on(-5, '19:40'), 'mina', 'Get a T-money card at the airport. It works in Busan too', {
      replyToId: ids.cards,
    }),
    message(on(1, '14:22'), 'jonas', 'Landed. Bags at belt 12'),
    message(on(1, '14:23'), 'jonas', 'Well, three of the bags'),
    message(on(1, '14:41'), 'theo', 'Found mine, it was doing laps on belt 13'),
    message(on(2, '20:05'), 'priya', 'I would fly back just for that mung bean pancake', { id: ids.pancake }),
    message(on(3, '11:30'), 'mina', 'My cousin Hana is joining us for the picnic. I added her as a guest'),
    message(on(4, '12:48'), 'mina', 'Busan flat: 3rd floor, above the bakery. Door code 4719#', {
      id: ids.door,
    }),
    message(on(4, '21:10'), 'theo', 'First dinner in Fukuoka?', {
      id: ids.dinner,
      poll: {
        options: ['Ramen at the river stalls', 'Motsunabe hot pot', 'Conveyor-belt sushi'],
        multiple: false,
      },
    }),
    message(ago(24), 'priya', 'Market first, then straight to the airport?'),
    message(ago(23), 'mina', 'Yes. Flight is at 16:10'),
    message(ago(16), 'jonas', 'I added Gamcheon before we go. 감천 is worth it 🎨'),
    message(ago(15), 'theo', 'Who has the adapter?'),
    message(ago(14), 'theo', 'Asking for a phone on 4%'),
  ]);
  await seed.marks(trip, [
    { messageId: ids.booked, userId: 'jonas', reactions: ['🎉'] },
    { messageId: ids.booked, userId: 'priya', reactions: ['🎉', '❤️'] },
    { messageId: ids.pancake, userId: 'mina', reactions: ['❤️'] },
    { messageId: ids.pancake, userId: 'theo', reactions: ['😂'] },
    { messageId: ids.door, userId: 'mina', pinned: true },
    { messageId: ids.door, userId: 'jonas', reactions: ['👍'] },
    { messageId: ids.dinner, userId: 'theo', choices: [0] },
    { messageId: ids.dinner, userId: 'priya', choices: [0] },
    { messageId: ids.dinner, userId: 'jonas', choices: [1] },
  ]);
  await seed.members(
    trip,
    trip.memberIds.map((id) => ({ id, lastReadAt: ago(23) })),
  );
  return ids.dinner;
}
