import { isLocated, spanOf, type Stop, type Trip } from '@wayhuddle/domain';
import ical, { escape, type ICalEventData } from 'ical-generator';
import { placeLabel } from '../../../locale/travel';

function eventFor(tripId: string, stop: Stop): ICalEventData {
  const { start, end, floats } = spanOf(stop);
  return {
    // A calendar replaces an event that it already has when the id is the same and the sequence is higher.
    id: `${stop.id}.${tripId}@wayhuddle`,
    sequence: Math.max(0, Math.ceil((stop.updatedAt - stop.createdAt) / 1000)),
    stamp: new Date(stop.updatedAt),
    start: new Date(start),
    end: end !== null && end > start ? new Date(end) : null,
    floating: floats,
    summary: stop.title,
    description: stop.note || null,
    location: stop.placeName && {
      title: placeLabel(stop),
      ...(isLocated(stop) && { geo: { lat: stop.lat, lon: stop.lng } }),
    },
  };
}

/** An iCalendar file with an event for each stop. It needs a global `crypto.randomUUID`. */
export const calendarFile = (trip: Pick<Trip, 'id' | 'name'>, stops: readonly Stop[]): string =>
  ical({
    // Unlike an event's text, the library writes the name as it is given.
    name: escape(trip.name, false),
    prodId: { company: 'Wayhuddle', product: 'Itinerary' },
    events: stops.map((stop) => eventFor(trip.id, stop)),
  }).toString();
