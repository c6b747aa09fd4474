import type { Guest } from '@wayhuddle/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { nameInList, usePeople } from '../../data/people';
import { useTrip } from '../../data/trips';
import { useRecords } from '../../data/views';
import { GuestMenu } from './GuestMenu';
import { GuestNameSheet } from './GuestNameSheet';

interface Opening {
  sheet: 'menu' | 'name' | null;
  guest?: Guest;
  /** Gives each opening a fresh form. */
  count: number;
}

export function GuestsSection({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  const people = usePeople(tripId);
  const guests = [...useRecords('guests', tripId).records].sort((a, b) => a.createdAt - b.createdAt);
  const [opening, setOpening] = useState<Opening>({ sheet: null, count: 0 });
  const open = (sheet: Opening['sheet'], guest?: Guest) =>
    setOpening({ sheet, guest, count: opening.count + 1 });
  const close = () => setOpening({ ...opening, sheet: null });

  return (
    <>
      <SectionHeading title="Guests" />
      <Card divided>
        {guests.map((guest) => (
          <ListRow
            key={guest.id}
            testID="guest"
            title={guest.name}
            detail={guest.claimedBy ? `Now ${nameInList(people.get(guest.id))}` : undefined}
            leading={<Avatar name={guest.name} hue={people.get(guest.id).hue} size={36} />}
            chevron
            onPress={() => open('menu', guest)}
          />
        ))}
        <ListRow
          title="Add guest"
          detail="Can pay and owe without the app"
          leading={<IconTile icon={Plus} />}
          onPress={() => open('name')}
        />
      </Card>
      {opening.guest && (
        <GuestMenu
          trip={trip}
          guest={opening.guest}
          visible={opening.sheet === 'menu'}
          onClose={close}
          onRename={() => open('name', opening.guest)}
        />
      )}
      <GuestNameSheet
        key={opening.count}
        tripId={tripId}
        guest={opening.guest}
        visible={opening.sheet === 'name'}
        onClose={close}
      />
    </>
  );
}
