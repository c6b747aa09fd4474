import type { LedgerSummary } from '@wayhuddle/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { radius, space, THUMB_SIZE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/themedStyles';
import { categories } from '../categories';
import { figure, money } from '../wording';
import type { LedgerFilter } from './useLedger';

interface Props {
  sums: LedgerSummary['categories'];
  currency: string;
  filter: LedgerFilter;
  onFilter: (filter: LedgerFilter) => void;
}

/** The bar of categories, and its legend, which filters the list. */
export function CategoryBreakdown({ sums, currency, filter, onFilter }: Props) {
  const styles = useStyles();
  const largest = Number(sums[0]?.amount) || 1;
  return (
    <>
      <View style={styles.bar}>
        {sums.map(({ category, amount }) => (
          <View
            key={category}
            style={[
              styles.band,
              { flexGrow: Number(amount) / largest, backgroundColor: categories[category].color },
              filter !== null && filter !== category && styles.faded,
            ]}
          />
        ))}
      </View>
      <View role="group" aria-label="Show only one category" style={styles.legend}>
        {sums.map((sum) => (
          <LegendEntry
            key={sum.category}
            {...sum}
            currency={currency}
            isChosen={sum.category === filter}
            onFilter={onFilter}
          />
        ))}
      </View>
    </>
  );
}

type EntryProps = Props['sums'][number] & Pick<Props, 'currency' | 'onFilter'> & { isChosen: boolean };

const LegendEntry = memo(function LegendEntry({
  category,
  amount,
  currency,
  isChosen,
  onFilter,
}: EntryProps) {
  const styles = useStyles();
  const { label, color } = categories[category];
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={`${label} ${money(amount, currency)}`}
      onPress={() => onFilter(isChosen ? null : category)}
      style={[styles.entry, isChosen && styles.chosen]}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View>
        <Text variant="caption" tone={isChosen ? 'onMainMuted' : 'muted'}>
          {label}
        </Text>
        <Text variant="small" tone={isChosen ? 'onMain' : 'text'}>
          {figure(amount, currency)}
        </Text>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  band: { minWidth: 3 },
  faded: { opacity: 0.25 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm, marginTop: space.sm },
  entry: {
    minWidth: '33.3%',
    minHeight: THUMB_SIZE,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: palette.main },
  dot: { width: 8, height: 8, marginTop: space.xs, borderRadius: radius.pill },
}));
