import type { Expense, Payment } from '@wayhuddle/domain';
import { Text } from '../../components/Text';
import type { People } from '../../data/people';
import { asObject, momentLabel } from './wording';

export function LastChange({ record, people }: { record: Expense | Payment; people: People }) {
  const what = record.updatedAt === record.createdAt ? 'Added' : 'Last changed';
  return (
    <Text variant="small" tone="muted">
      {`${what} by ${asObject(people.get(record.updatedBy))} on ${momentLabel(record.updatedAt)}`}
    </Text>
  );
}
