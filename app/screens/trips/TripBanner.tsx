import { StyleSheet, View } from 'react-native';
import { AvatarRow } from '../../components/AvatarRow';
import { BannerSurface } from '../../components/BannerSurface';
import { Chip } from '../../components/Chip';
import { RouteLine } from '../../components/RouteLine';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { usePeopleOf } from '../../data/people';
import { dayRangeLabel } from '../../locale/dates';
import { countOf } from '../../locale/words';
import { NowNext } from '../../parts/NowNext';
import { space } from '../../theme/metrics';
import type { TripRowProps } from './TripCard';
import { tripTiming } from './tripSections';
import { UnreadBadge } from './UnreadBadge';

/** The trip in progress, or else the next one. */
export function TripBanner({ trip, today, onPress }: TripRowProps) {
  const { members } = usePeopleOf(trip);
  const { label, progress } = tripTiming(trip, today);
  return (
    <Tappable onPress={onPress}>
      <BannerSurface style={styles.banner}>
        <View style={styles.row}>
          <Chip variant="onBanner" label={label} />
          <UnreadBadge tripId={trip.id} />
        </View>
        <RouteLine progress={progress} style={styles.route} />
        <Text variant="display" tone="onDark">
          {trip.name}
        </Text>
        <View style={styles.row}>
          <Text variant="small" tone="onDark" style={styles.details}>
            {dayRangeLabel(trip.startDate, trip.endDate, { withYear: true })} ·{' '}
            {countOf(members.length, 'member')}
          </Text>
          <AvatarRow people={members} onBanner />
        </View>
        <NowNext tripId={trip.id} onBanner />
      </BannerSurface>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.xs, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  route: { marginHorizontal: -space.lg, marginVertical: space.sm },
  details: { flex: 1 },
});
