import type { Trip } from '@wayhuddle/domain';
import { View } from 'react-native';
import { AvatarRow } from '../../components/AvatarRow';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { usePeopleOf } from '../../data/people';
import { dayRangeLabel, formatDay } from '../../locale/dates';
import { countOf } from '../../locale/words';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themedStyles';
import { tripTiming } from './tripSections';
import { UnreadBadge } from './UnreadBadge';

export interface TripRowProps {
  trip: Trip;
  today: string;
  onPress: () => void;
}

export function TripCard({ trip, today, onPress }: TripRowProps) {
  const styles = useStyles();
  const { members } = usePeopleOf(trip);
  const isPast = trip.endDate < today;
  const tone = isPast ? 'muted' : 'text';
  return (
    <Tappable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View aria-hidden style={styles.leaf}>
            <Text variant="caption" weight="medium" tone={tone}>
              {formatDay(trip.startDate, 'MMM').toUpperCase()}
            </Text>
            <Text weight="bold" tone={tone} style={styles.dayOfMonth}>
              {formatDay(trip.startDate, 'D')}
            </Text>
          </View>
          <View style={styles.grow}>
            <Text variant="heading">{trip.name}</Text>
            <Text variant="small" tone="muted">
              {dayRangeLabel(trip.startDate, trip.endDate, { withYear: true })}
            </Text>
          </View>
          <UnreadBadge tripId={trip.id} />
        </View>
        <View style={[styles.row, styles.foot]}>
          <AvatarRow people={members} />
          <Text variant="small" tone="muted" style={styles.count}>
            {countOf(members.length, 'member')}
          </Text>
          {!isPast && <Chip label={tripTiming(trip, today).label} />}
        </View>
      </Card>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.sm, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  foot: { flexWrap: 'wrap', gap: space.sm },
  leaf: {
    minWidth: 52,
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.button,
    backgroundColor: palette.quiet,
  },
  dayOfMonth: { fontSize: 22, lineHeight: 26 },
  grow: { flex: 1 },
  count: { flexGrow: 1 },
}));
