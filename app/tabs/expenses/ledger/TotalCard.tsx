import { balanceOf, type LedgerSummary } from '@wayhuddle/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import type { TripBooks } from '../../../data/books';
import type { Person } from '../../../data/people';
import { countOf } from '../../../locale/words';
import { rootNavigation } from '../../../navigation/rootNavigation';
import { space, THUMB_SIZE } from '../../../theme/metrics';
import { titleSizes } from '../../../theme/typography';
import { Standing } from '../Standing';
import { useShareOfCard } from '../useShareOfCard';
import { figure } from '../wording';
import { CategoryBreakdown } from './CategoryBreakdown';
import type { LedgerFilter } from './useLedger';

const totalSizes = ['display', 'title'] as const;

interface Props {
  books: TripBooks;
  me: Person;
  summary: LedgerSummary;
  filter: LedgerFilter;
  onFilter: (filter: LedgerFilter) => void;
}

export function TotalCard({ books, me, summary, filter, onFilter }: Props) {
  const { id: tripId, currency } = books.trip;
  const { net } = useMemo(() => balanceOf(me.id, books), [me.id, books]);
  const total = figure(summary.total, currency);
  const shareOfCard = useShareOfCard();
  const size = totalSizes.find((each) => shareOfCard(total.length, titleSizes[each].fontSize) <= 1);
  const leftOut = summary.leftOut.length;
  return (
    <Card divided>
      <View style={styles.totals}>
        <Text variant="small" tone="muted">
          Trip total
        </Text>
        <Text testID="trip-total" variant={size ?? 'heading'} style={styles.total}>
          {total}
          <Text variant="heading" tone="muted">{` ${currency}`}</Text>
        </Text>
        <CategoryBreakdown
          sums={summary.categories}
          currency={currency}
          filter={filter}
          onFilter={onFilter}
        />
        {leftOut > 0 && (
          <View style={styles.leftOut}>
            <Chip
              variant="warning"
              icon={TriangleAlert}
              label={`Leaves out ${countOf(leftOut, 'expense that needs', 'expenses that need')} a rate`}
              onPress={() => onFilter(filter === 'needsRate' ? null : 'needsRate')}
            />
          </View>
        )}
      </View>
      <Tappable
        feedback="fill"
        onPress={() => rootNavigation.navigate('Balances', { tripId })}
        style={styles.balance}
      >
        <Standing variant="small" person={me} net={net} currency={currency} style={styles.standing} />
        <Text variant="small" weight="medium">
          Balances
        </Text>
        <Icon icon={ChevronRight} size={16} />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  total: { marginBottom: space.sm },
  leftOut: { alignItems: 'flex-start', paddingVertical: space.sm },
  balance: {
    minHeight: THUMB_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  standing: { flex: 1 },
});
