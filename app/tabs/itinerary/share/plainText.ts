import {
  daysBetween,
  isWithin,
  type Slot,
  type Stop,
  type Travel,
  type TripDetails,
} from '@wayhuddle/domain';
import { clockLabel, dayLabel, dayRangeLabel } from '../../../locale/dates';
import { placeLabel, travelLabel } from '../../../locale/travel';

/** The rest say something about this device, and nothing to a reader elsewhere. */
const worthSharing: Travel['kind'][] = ['timed', 'transit', 'skippedCountry'];

function linesFor(stop: Stop): string[] {
  const until = stop.endTime ? ` – ${clockLabel(stop.endTime)}${stop.endsNextDay ? ' +1' : ''}` : '';
  const details = [placeLabel(stop), ...stop.note.split(/\r?\n/)].filter(Boolean);
  return [`${clockLabel(stop.startTime)}${until}  ${stop.title}`, ...details.map((line) => `    ${line}`)];
}

/** The itinerary for a message or a note: each day that has a plan, with its stops and the ways between them. */
export function plainText(
  trip: TripDetails,
  schedule: readonly Slot[],
  travelTo: (slot: Slot) => Travel,
): string {
  const headingFor = (day: string) =>
    `${isWithin(trip, day) ? `Day ${daysBetween(trip.startDate, day) + 1}` : 'Outside trip dates'} · ${dayLabel(day)}`;

  const lines = [trip.name, dayRangeLabel(trip.startDate, trip.endDate, { withYear: true })];
  for (const slot of schedule) {
    const travel = travelTo(slot);
    if (!slot.previous) lines.push('', headingFor(slot.stop.date));
    if (worthSharing.includes(travel.kind)) lines.push(`  ↓ ${travelLabel(travel)}`);
    lines.push(...linesFor(slot.stop));
  }
  return lines.join('\n');
}
