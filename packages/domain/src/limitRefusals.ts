import { maxCount } from './limits';
import { type SharedCollection, sharedKinds } from './records/kinds';
import { Refusal } from './refusal';

export const tooManyTrips = (): Refusal =>
  new Refusal('limit-reached', `You can be in at most ${maxCount.trips} trips. Leave or delete one first.`);

export function tooManyRecords(collection: SharedCollection): Refusal {
  const { limit, plural } = sharedKinds[collection];
  return new Refusal(
    'limit-reached',
    `A trip can hold at most ${limit.toLocaleString('en-US')} ${plural}. Delete some to make room.`,
  );
}
