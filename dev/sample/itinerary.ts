import type { Trip } from '@wayhuddle/domain';
import { at } from '../seed/defaults';
import type { Draft, Seeder } from '../seed/seeder';
import type { LandmarkName } from '../stand-ins/landmarks';
import { dayOf } from './calendar';

/** `times` is "09:00" or "09:00-10:30". */
export const stopOn =
  (trip: Trip) => (day: number, times: string, title: string, place: LandmarkName, more?: Draft<'stops'>) => {
    const [startTime, endTime = null] = times.split('-');
    return { date: dayOf(trip, day), startTime, endTime, title, ...at(place), ...more };
  };

export async function seedItinerary(seed: Seeder, trip: Trip, dinnerPollId: string): Promise<void> {
  const stop = stopOn(trip);
  await seed.stops(trip, [
    stop(1, '14:00-15:15', 'Land and buy transit cards', 'Incheon International Airport'),
    stop(1, '17:00-18:00', 'Check in at the hanok', 'Bukchon Hanok Village', {
      note: 'Booked under Mina. Shoes off at the gate.',
    }),
    stop(1, '19:30', 'City lights from the tower', 'N Seoul Tower'),
    stop(2, '09:45-12:00', 'Changing of the guard', 'Gyeongbokgung Palace'),
    stop(2, '12:30-15:00', 'Tea houses and back lanes', 'Bukchon Hanok Village', { createdBy: 'priya' }),
    stop(2, '18:30-20:30', 'Street food dinner', 'Gwangjang Market'),
    stop(3, '10:00-13:00', 'Museum morning', 'National Museum of Korea'),
    stop(3, '16:00-19:00', 'Picnic by the river with Hana', 'Yeouido Hangang Park'),
    stop(4, '08:30', 'KTX to Busan', 'Seoul Station', { note: 'Car 7, seats 5A to 5D' }),
    stop(4, '13:00', 'Drop the bags', 'Busan Station', { reachedBy: 'train' }),
    stop(4, '18:30', 'Sunset on Gwangalli Beach', 'Gwangalli Beach'),
    stop(5, '09:00-10:30', 'Breakfast at the fish market', 'Jagalchi Market'),
    stop(5, '11:00-13:45', 'Painted lanes walk', 'Gamcheon Culture Village', { createdBy: 'jonas' }),
    stop(5, '14:00', 'Check in for the flight', 'Gimhae International Airport'),
    stop(5, '19:00-21:00', 'Ramen at the river stalls', 'Nakasu', {
      createdBy: 'theo',
      sourceMessageId: dinnerPollId,
    }),
    stop(7, '10:00-13:00', 'Shrine and plum cakes', 'Dazaifu Tenmangu'),
    stop(7, '15:00-17:00', 'Swan boats on the lake', 'Ohori Park'),
    stop(8, '10:30-11:30', 'See the festival float', 'Kushida Shrine'),
    stop(8, '17:30', 'Last sunset over the bay', 'Fukuoka Tower'),
    stop(9, '09:00-10:00', 'Souvenirs and bento', 'Hakata Station'),
    stop(9, '11:00', 'Fly home', 'Fukuoka Airport'),
  ]);
}
