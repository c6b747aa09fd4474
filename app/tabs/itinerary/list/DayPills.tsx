import { memo, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { type StoreApi, useStore } from 'zustand';
import { Pill } from '../../../components/Pill';
import { formatDay } from '../../../locale/dates';
import { space } from '../../../theme/metrics';
import { OUTSIDE } from './rows';

const LABEL_WIDTH = 52;
const AROUND_LABEL = 32;
/** Drawn beyond each edge of the screen. */
const SPARE_PILLS = 3;
/** Past four weeks, "Wed 7" could be more than one day of the trip. */
const MOST_DAYS_BY_WEEKDAY = 28;

interface Props {
  sections: string[];
  inSight: StoreApi<string>;
  onPick: (section: string) => void;
}

/** Every pill is equally wide, so a long trip can start at any day and draw only the pills around it. */
export const DayPills = memo(function DayPills({ sections, inSight, onPick }: Props) {
  const scroller = useRef<ScrollView>(null);
  const screen = useWindowDimensions();
  const width = Math.ceil(LABEL_WIDTH * screen.fontScale) + AROUND_LABEL;
  const selected = Math.max(0, sections.indexOf(useStore(inSight)));
  const mayAnimate = !useReducedMotion();

  const leading = Math.max(0, selected - 1);
  const [start] = useState({ x: leading * width, y: 0 });
  const [leftmost, setLeftmost] = useState(leading);
  const lastLeading = useRef(leading);
  useLayoutEffect(() => {
    const distance = Math.abs(leading - lastLeading.current);
    const animated = mayAnimate && distance > 0 && distance <= SPARE_PILLS;
    lastLeading.current = leading;
    scroller.current?.scrollTo({ x: leading * width, animated });
  }, [leading, width, mayAnimate]);

  const fitting = Math.ceil(screen.width / width);
  const first = Math.max(0, Math.min(leftmost, sections.length - fitting) - SPARE_PILLS);
  return (
    <View role="radiogroup" aria-label="Days" style={styles.strip}>
      <ScrollView
        ref={scroller}
        testID="day-pills"
        horizontal
        contentOffset={start}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setLeftmost(Math.floor(nativeEvent.contentOffset.x / width))}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          width: sections.length * width + space.xl,
          paddingLeft: first * width + space.lg,
        }}
      >
        {sections.slice(first, first + fitting + 2 * SPARE_PILLS).map((section, offset) => (
          <DayPill
            key={section}
            section={section}
            dayNumber={first + offset + 1}
            pattern={sections.length > MOST_DAYS_BY_WEEKDAY ? 'MMM D' : 'ddd D'}
            isSelected={first + offset === selected}
            width={width}
            onPick={onPick}
          />
        ))}
      </ScrollView>
    </View>
  );
});

interface PillProps extends Pick<Props, 'onPick'> {
  section: string;
  dayNumber: number;
  pattern: string;
  isSelected: boolean;
  width: number;
}

const DayPill = memo(function DayPill({ section, dayNumber, pattern, isSelected, width, onPick }: PillProps) {
  const label = section === OUTSIDE ? 'Outside' : formatDay(section, pattern);
  return (
    <Pill
      label={label}
      aria-label={section === OUTSIDE ? 'Outside trip dates' : `${label}, day ${dayNumber}`}
      selected={isSelected}
      onPress={() => onPick(section)}
      style={[styles.pill, { width }]}
    />
  );
});

const styles = StyleSheet.create({
  strip: { paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingRight: 6 },
});
