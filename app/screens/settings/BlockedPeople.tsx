import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { attempt } from '../../data/attempt';
import { setBlocked } from '../../data/profile';
import { useTrips } from '../../data/trips';
import { useBlocked } from '../../data/unread';

export function BlockedPeople() {
  const blocked = useBlocked();
  const trips = useTrips().records;
  const ids = Object.keys(blocked).filter((id) => blocked[id]);
  if (ids.length === 0) return null;
  return (
    <>
      <SectionHeading title="Blocked people" />
      <Card divided>
        {ids.map((id) => (
          <ListRow
            key={id}
            title={trips.find(({ people }) => id in people)?.people[id] ?? 'Someone from an earlier trip'}
            trailing={
              <Button
                small
                variant="secondary"
                label="Unblock"
                onPress={() => attempt(setBlocked(id, false))}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
