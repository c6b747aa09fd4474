import { useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { isWithin, type Slot, tripDays } from '@wayhuddle/domain';
import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { segmentPosition } from '../../../components/Card';
import { FloatingButton, useFloatingButtonClearance } from '../../../components/FloatingButton';
import { useToday } from '../../../components/hooks/useClock';
import { List } from '../../../components/List';
import { fillInLegs } from '../../../data/legs';
import { useTripPref } from '../../../data/tripPrefs';
import { useTrip } from '../../../data/trips';
import { NowNext } from '../../../parts/NowNext';
import { useJustSaved } from '../justSaved';
import { DayHeader } from './DayHeader';
import { DayPills } from './DayPills';
import { EmptyDay } from './EmptyDay';
import { layOut, OUTSIDE, type Row } from './rows';
import { CompactStop, FullStop } from './StopRows';
import { useListPlace } from './useListPlace';

const ANCHORED = { disabled: false };
const keyOf = (row: Row) => row.key;

const ButtonClearance = () => <View style={{ height: useFloatingButtonClearance() }} />;

interface Props {
  tripId: string;
  schedule: readonly Slot[];
  /** A stop to bring into sight. */
  savedId: string | null;
}

export const DayList = memo(function DayList({ tripId, schedule, savedId }: Props) {
  const navigation = useNavigation();
  const trip = useTrip(tripId);
  const { name, startDate, endDate } = trip;
  const today = useToday();
  const isCompact = useTripPref(tripId, 'compactItinerary');
  const days = useMemo(() => tripDays(startDate, endDate), [startDate, endDate]);
  const { rows, sections, headerIndices } = useMemo(
    () => layOut(days, schedule, isCompact),
    [days, schedule, isCompact],
  );

  // It opens on today, unless a stop was just added from the chat.
  const [first] = useState(() => {
    const { section = isWithin(trip, today) ? today : startDate } =
      rows.find(({ key }) => key === savedId) ?? {};
    return { section, index: headerIndices[sections.indexOf(section)] };
  });
  // The list guesses heights by type. If its guess for the earlier days changed while it opens, it would move the
  // first day's header away from that day's stops.
  const typeOf = useCallback(
    ({ type, section }: Row) => (section < first.section ? `earlier ${type}` : type),
    [first],
  );
  const {
    listRef,
    inSight,
    hasJumped,
    isSparse,
    followScroll,
    afterLayout,
    showSection,
    showStop,
    toggleCompact,
  } = useListPlace(tripId, sections, first.section, isCompact);

  useEffect(() => {
    const lookAt = (section: string) => fillInLegs(tripId, section === OUTSIDE ? endDate : section);
    lookAt(inSight.getState());
    return inSight.subscribe(lookAt);
  }, [inSight, tripId, endDate]);

  useEffect(() => {
    if (!savedId) return;
    showStop(savedId);
    useJustSaved.setState({ stopId: null });
  }, [savedId, showStop]);

  const open = useCallback(
    (recordId: string) => navigation.navigate('StopEditor', { tripId, recordId }),
    [navigation, tripId],
  );
  const add = useCallback(
    (date: string) =>
      navigation.navigate('StopEditor', { tripId, draft: days.includes(date) ? { date } : {} }),
    [navigation, tripId, days],
  );

  const draw = useCallback(
    ({ item: row, target }: ListRenderItemInfo<Row>) => {
      if (row.type === 'end') return <ButtonClearance />;
      if (row.type === 'empty') return <EmptyDay day={row.section} onAdd={add} />;
      if (row.type === 'header') {
        return (
          <DayHeader
            testID={target === 'StickyHeader' ? 'stuck-day' : 'day'}
            tripName={name}
            section={row.section}
            dayNumber={row.dayNumber}
            isToday={row.section === today}
            isCompact={row.isCompact}
            onToggle={toggleCompact}
          />
        );
      }
      const props = {
        position: segmentPosition(row.index, row.count),
        showsDate: row.section === OUTSIDE,
        onOpen: open,
      };
      return row.type === 'compactStop' ? (
        <CompactStop {...props} stop={row.slot.stop} />
      ) : (
        <FullStop {...props} {...row.slot} tripId={tripId} />
      );
    },
    [tripId, name, today, add, open, toggleCompact],
  );

  return (
    <>
      <NowNext tripId={tripId} onPress={showStop} />
      <DayPills sections={sections} inSight={inSight} onPick={showSection} />
      <List
        ref={listRef}
        testID="itinerary"
        data={rows}
        renderItem={draw}
        keyExtractor={keyOf}
        getItemType={typeOf}
        isSparse={isSparse}
        maintainVisibleContentPosition={ANCHORED}
        stickyHeaderIndices={headerIndices}
        // For its first moments the list keeps returning to this row, which would undo a jump.
        initialScrollIndex={(!hasJumped && first.index) || undefined}
        onScroll={followScroll}
        onCommitLayoutEffect={afterLayout}
        // Changing the view redraws every mounted row, so none are kept for later.
        maxItemsInRecyclePool={0}
      />
      <FloatingButton label="Add stop" onPress={() => add(inSight.getState())} />
    </>
  );
});
