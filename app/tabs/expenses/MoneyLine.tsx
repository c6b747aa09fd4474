import { convertedAmount, type TripMoney } from '@wayhuddle/domain';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { People } from '../../data/people';
import { space } from '../../theme/metrics';
import { categories } from './categories';
import { type Entry, isExpense, titleOf } from './entries';
import { money } from './wording';

interface Props {
  entry: Entry;
  people: People;
  detail: string;
  /** What ends the line, such as its amount. */
  children: ReactNode;
}

/** How every list draws an expense or a payment. */
export function MoneyLine({ entry, people, detail, children }: Props) {
  return (
    <View style={styles.line}>
      {isExpense(entry) ? <IconTile {...categories[entry.category]} /> : <IconTile icon={HandCoins} />}
      <View style={styles.words}>
        <Text weight="medium" numberOfLines={2}>
          {titleOf(entry, people)}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

/** The amount as it was paid, over what it comes to in the trip's currency. */
export function PaidAmount({ entry, trip }: { entry: Entry; trip: TripMoney }) {
  const converted = entry.currency === trip.currency ? undefined : convertedAmount(entry, trip);
  return (
    <>
      <Text weight="bold" align="right">
        {money(entry.amount, entry.currency)}
      </Text>
      {converted !== undefined && (
        <Text variant="small" align="right" tone={converted ? 'muted' : 'warning'}>
          {converted ? money(converted, trip.currency) : 'Needs a rate'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1, minWidth: '36%' },
  // An amount too long for the line moves below it, rather than break between its digits.
  end: { maxWidth: '100%', marginLeft: 'auto' },
});
