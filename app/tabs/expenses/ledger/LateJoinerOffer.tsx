import { lateJoiners } from '@wayhuddle/domain';
import { memo, useDeferredValue } from 'react';
import { showToast } from '../../../components/overlays/toasts';
import type { TripBooks } from '../../../data/books';
import type { People } from '../../../data/people';
import { updateRecords } from '../../../data/records';
import { setTripPrefs, useTripPref } from '../../../data/tripPrefs';
import { countOf } from '../../../locale/words';
import { QuestionCard } from '../QuestionCard';
import { asObject, asSubject } from '../wording';

interface Props {
  books: TripBooks;
  people: People;
}

/** Asks, for one person at a time, whether someone who joined late shares what came before. */
export function LateJoinerOffer({ books, people }: Props) {
  // Looking for them reads every share, which can wait until the ledger is drawn.
  const unhurried = useDeferredValue<TripBooks | null>(books, null);
  return unhurried && <Offer books={unhurried} people={people} />;
}

const Offer = memo(function Offer({ books, people }: Props) {
  const { trip, expenses, guests } = books;
  const declined = useTripPref(trip.id, 'leftOutOfEarlier');
  const joiner = lateJoiners(trip, expenses, guests).find(({ personId }) => !declined.includes(personId));
  if (!joiner || books.state !== 'ready') return null;

  const { personId, missed } = joiner;
  const person = people.get(personId);
  const earlier = countOf(missed.length, 'earlier expense');
  const mayBeGuest = person.standing === 'member' && people.travellers.length > people.members.length;

  const include = async () => {
    await updateRecords(
      'expenses',
      trip.id,
      missed.map((before) => ({ before, after: { shares: { [personId]: 1 } } })),
    );
    showToast({ message: `Included ${asObject(person)} in ${earlier}` });
  };

  return (
    <QuestionCard
      title={`Include ${asObject(person)} in ${earlier}?`}
      message={`${asSubject(person)} joined after ${missed.length === 1 ? 'it was' : 'they were'} split between everyone.${mayBeGuest ? ' Someone who was a guest until now can take that place in Members instead.' : ''}`}
      yes={{ label: 'Include', action: include }}
      no={{
        label: 'Leave out',
        action: () => setTripPrefs(trip.id, { leftOutOfEarlier: [...declined, personId] }),
      }}
    />
  );
});
