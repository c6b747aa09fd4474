import type { Slot, Stop } from '@wayhuddle/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment, type SegmentPosition } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { clockLabel, dayLabel, formatDay } from '../../../locale/dates';
import { deviceLocale } from '../../../locale/device';
import { placeLabel } from '../../../locale/travel';
import { space, THUMB_SIZE } from '../../../theme/metrics';
import { WayThere } from './WayThere';

interface Props {
  stop: Stop;
  position: SegmentPosition;
  /** For a stop outside the trip's dates, whose header names no day. */
  showsDate: boolean;
  onOpen: (stopId: string) => void;
}

const endsSection = (position: SegmentPosition) => position === 'last' || position === 'only';

export const FullStop = memo(function FullStop(props: Props & Slot & { tripId: string }) {
  const { position, showsDate, onOpen, ...way } = props;
  const { stop, previous } = way;
  const followsAnotherDay = !previous && (position === 'middle' || position === 'last');
  return (
    <View style={[styles.row, endsSection(position) && styles.last, followsAnotherDay && styles.apart]}>
      <WayThere {...way} />
      <CardSegment position="only">
        <Tappable testID="stop" feedback="fill" onPress={() => onOpen(stop.id)} style={styles.card}>
          <View style={styles.time}>
            <Text weight="bold">{clockLabel(stop.startTime)}</Text>
            {stop.endTime !== null && (
              <Text variant="small" tone="muted">
                {clockLabel(stop.endTime)}
                {stop.endsNextDay && ' +1'}
              </Text>
            )}
          </View>
          <View style={styles.words}>
            <Text weight="medium">{stop.title}</Text>
            {showsDate && (
              <Text variant="small" weight="medium" tone="warning">
                {dayLabel(stop.date)}
              </Text>
            )}
            {stop.placeName !== null && (
              <View style={styles.place}>
                <Icon icon={MapPin} size={14} tone="muted" />
                <Text variant="small" tone="muted" numberOfLines={1} style={styles.words}>
                  {placeLabel(stop)}
                </Text>
              </View>
            )}
            {stop.note !== '' && (
              <Text variant="small" tone="muted" numberOfLines={3} style={styles.note}>
                {stop.note}
              </Text>
            )}
          </View>
        </Tappable>
      </CardSegment>
    </View>
  );
});

export const CompactStop = memo(function CompactStop({ stop, position, showsDate, onOpen }: Props) {
  return (
    <CardSegment position={position} style={[styles.row, endsSection(position) && styles.last]}>
      <Tappable testID="stop" feedback="fill" onPress={() => onOpen(stop.id)} style={styles.line}>
        <Text weight="bold" style={styles.time}>
          {clockLabel(stop.startTime)}
        </Text>
        <Text numberOfLines={1} style={styles.words}>
          {stop.title}
        </Text>
        {showsDate && (
          <Text variant="small" weight="medium" tone="warning">
            {formatDay(stop.date, 'MMM D')}
          </Text>
        )}
      </Tappable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg },
  last: { marginBottom: space.md },
  apart: { marginTop: space.lg },
  card: { flexDirection: 'row', gap: space.md, padding: space.md },
  line: {
    minHeight: THUMB_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  time: { minWidth: deviceLocale.uses24HourClock ? 56 : 78 },
  words: { flex: 1 },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  note: { marginTop: space.xs },
});
