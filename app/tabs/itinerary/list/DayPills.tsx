import { memo, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { type StoreApi, useStore } from 'zustand';
import { Pill } from '../../../components/Pill';
import { formatDay } from '../../../locale/dates';
import { space } from '../../../theme/metrics';
import { OUTSIDE } from './rows';

const LABEL_WIDTH = 52;
const AROUND_LABEL = 32;
/** Past four weeks, "Wed 7" could be more than one day of the trip. */
const MOST_DAYS_BY_WEEKDAY = 28;

interface Props {
  sections: string[];
  inSight: StoreApi<string>;
  onPick: (section: string) => void;
}

/** Every pill is equally wide, so any day of a long trip can be scrolled to without drawing those before it. */
export const DayPills = memo(function DayPills({ sections, inSight, onPick }: Props) {
  const list = useRef<FlatList<string>>(null);
  const selected = Math.max(0, sections.indexOf(useStore(inSight)));
  const width = Math.ceil(LABEL_WIDTH * useWindowDimensions().fontScale) + AROUND_LABEL;
  const animated = !useReducedMotion();

  const leading = Math.max(0, selected - 1);
  const [firstDrawn] = useState(leading);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: leading * width, animated });
  }, [leading, width, animated]);

  const pattern = sections.length > MOST_DAYS_BY_WEEKDAY ? 'MMM D' : 'ddd D';
  return (
    <View role="radiogroup" aria-label="Days">
      <FlatList
        ref={list}
        horizontal
        data={sections}
        extraData={selected}
        keyExtractor={(section) => section}
        getItemLayout={(_sections, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={firstDrawn}
        // The row has its whole width only after its first pills are drawn.
        onContentSizeChange={() => list.current?.scrollToOffset({ offset: leading * width, animated: false })}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
        renderItem={({ item: section, index }) => {
          const label = section === OUTSIDE ? 'Outside' : formatDay(section, pattern);
          return (
            <Pill
              label={label}
              aria-label={section === OUTSIDE ? 'Outside trip dates' : `${label}, day ${index + 1}`}
              selected={index === selected}
              onPress={() => onPick(section)}
              style={[styles.pill, { width }]}
            />
          );
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pills: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingRight: 6 },
});
