import type { LookAlikes } from '@wayhuddle/domain';
import type { People } from '../../../data/people';
import { setDeleted, updateRecords } from '../../../data/records';
import { QuestionCard } from '../QuestionCard';
import { asObject, asSubject, money } from '../wording';

interface Props {
  tripId: string;
  pair: LookAlikes;
  people: People;
}

export function LookAlikeCard({ tripId, pair: { keep, duplicate }, people }: Props) {
  const name = (id: string) => asObject(people.get(id));
  const authors = `${asSubject(people.get(keep.createdBy))} and ${name(duplicate.createdBy)}`;
  const after = { distinctFrom: { [keep.id]: true } };
  return (
    <QuestionCard
      title="Same payment?"
      message={`${authors} each recorded that ${name(keep.fromId)} paid ${name(keep.toId)} ${money(keep.amount, keep.currency)}. For now it counts twice.`}
      yes={{ label: 'Yes, count it once', action: () => setDeleted('payments', tripId, duplicate.id, true) }}
      no={{
        label: 'No, keep both',
        action: () => updateRecords('payments', tripId, [{ before: duplicate, after }]),
      }}
    />
  );
}
