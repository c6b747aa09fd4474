import {
  clockAt,
  DAY_MS,
  isWithin,
  localDay,
  MINUTE_MS,
  nowAndNext,
  type Stop,
  timeToLeave,
  type Trip,
} from '@wayhuddle/domain';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useClock } from '../components/hooks/useClock';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { whenIdle } from '../components/whenIdle';
import { fillInLegs, useTravel } from '../data/legs';
import { useSchedule } from '../data/schedule';
import { useTrip } from '../data/trips';
import { clockLabel, dayLabel } from '../locale/dates';
import { travelLabel } from '../locale/travel';
import { radius, space, THUMB_SIZE } from '../theme/metrics';
import { themedStyles } from '../theme/themedStyles';

interface Props {
  tripId: string;
  onBanner?: boolean;
  /** Is given the stop that is going on, or else the next one. */
  onPress?: (stopId: string) => void;
}

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** During the trip: the current stop, the next one, and when to leave for it. */
export const NowNext = memo(function NowNext({ tripId, ...props }: Props) {
  const trip = useTrip(tripId);
  const now = useClock(thisMinute);

  // The banner is part of the launch, which must not wait for a trip's stops to be read.
  const [mayRead, setMayRead] = useState(!props.onBanner);
  useEffect(() => {
    if (!mayRead) void whenIdle().then(() => setMayRead(true));
  }, [mayRead]);

  // The date at the trip's places can be a day off this device's, and its last stop can run overnight.
  const isClose = [-2, -1, 0, 1].some((days) => isWithin(trip, localDay(now + days * DAY_MS)));
  return mayRead && isClose ? <Outlook {...props} trip={trip} now={now} /> : null;
});

function startLabel(stop: Stop, now: number): string {
  const time = clockLabel(stop.startTime);
  if (stop.date === clockAt(stop, now).day) return time;
  return `${stop.date === clockAt(stop, now + DAY_MS).day ? 'Tomorrow' : dayLabel(stop.date)}, ${time}`;
}

function spanLabel(stop: Stop, now: number): string {
  if (stop.endTime === null) return `since ${clockLabel(stop.startTime)}`;
  const endsTomorrow = stop.endsNextDay && stop.date === clockAt(stop, now).day;
  return `until ${clockLabel(stop.endTime)}${endsTomorrow ? ' tomorrow' : ''}`;
}

function Outlook({ trip, now, onBanner, onPress }: Omit<Props, 'tripId'> & { trip: Trip; now: number }) {
  const styles = useStyles();
  const { current, next } = nowAndNext(trip, useSchedule(trip.id), now);
  const first = current ?? next?.stop;
  if (!first) return null;

  const lines = (
    <>
      {current && (
        <Line lead="Now: " text={current.title} detail={spanLabel(current, now)} onBanner={onBanner} />
      )}
      {next && (
        <Line lead="Next: " text={next.stop.title} detail={startLabel(next.stop, now)} onBanner={onBanner} />
      )}
      {next?.previous && (
        <Departure tripId={trip.id} from={next.previous} to={next.stop} now={now} onBanner={onBanner} />
      )}
    </>
  );
  return onBanner ? (
    <View testID="now-next" style={styles.onBanner}>
      {lines}
    </View>
  ) : (
    <Tappable testID="now-next" feedback="fill" onPress={() => onPress?.(first.id)} style={styles.card}>
      {lines}
    </Tappable>
  );
}

function Departure({ tripId, from, to, now, onBanner }: Props & { from: Stop; to: Stop; now: number }) {
  const travel = useTravel(tripId, from, to);
  const isMissing = travel.kind === 'pending';
  useEffect(() => {
    if (isMissing) fillInLegs(tripId, to.date);
  }, [isMissing, tripId, to.date]);

  const leaveAt = travel.kind === 'timed' ? timeToLeave(from, to, travel.minutes) : null;
  if (leaveAt === null) return null;
  return (
    <Text variant="small" tone={onBanner ? 'onDarkMuted' : leaveAt > now ? 'muted' : 'warning'}>
      {leaveAt > now ? `Leave by ${clockLabel(clockAt(from, leaveAt).time)}` : 'Leave now'} ·{' '}
      {travelLabel(travel)}
    </Text>
  );
}

function Line({
  lead,
  text,
  detail,
  onBanner,
}: Record<'lead' | 'text' | 'detail', string> & Pick<Props, 'onBanner'>) {
  const styles = useStyles();
  const quiet = onBanner ? 'onDarkMuted' : 'muted';
  return (
    <View style={styles.line}>
      <Text
        variant="small"
        weight="medium"
        tone={onBanner ? 'onDark' : 'text'}
        numberOfLines={1}
        style={styles.text}
      >
        <Text variant="small" tone={quiet}>
          {lead}
        </Text>
        {text}
      </Text>
      <Text variant="small" tone={quiet} align="right" style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    minHeight: THUMB_SIZE,
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: space.lg,
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  onBanner: {
    gap: 2,
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.bannerChip,
  },
  line: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
  detail: { maxWidth: '55%' },
}));
