import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import type { MenuAction } from '../../components/overlays/MenuSheet';
import { storedTravel } from '../../data/legs';
import { tripAndSchedule } from '../../data/schedule';
import { shareAndSaySo, shareAsFile } from '../../parts/passOn';
import { provideRandomUuid } from '../../services/randomUuid';
import { calendarFile } from './share/calendarFile';
import { plainText } from './share/plainText';

export function itineraryMenu(tripId: string): MenuAction[] {
  const { trip, schedule } = tripAndSchedule(tripId);
  if (!trip) return [];
  const whenEmpty = schedule.length === 0 && { disabled: true, detail: 'Add a stop first' };
  return [
    {
      ...whenEmpty,
      label: 'Share as text',
      icon: Share,
      onPress: () =>
        shareAndSaySo(
          plainText(trip, schedule, ({ previous, stop }) => storedTravel(tripId, previous, stop)),
        ),
    },
    {
      ...whenEmpty,
      label: 'Share as calendar file',
      icon: CalendarPlus,
      onPress() {
        provideRandomUuid();
        const stops = schedule.map(({ stop }) => stop);
        shareAsFile({ title: trip.name, type: 'ics', text: calendarFile(trip, stops) });
      },
    },
  ];
}
