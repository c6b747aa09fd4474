import { equalShares, partsOf, readAmount, readRate, type Split, splitToEdit } from '@wayhuddle/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { ErrorText } from '../../../components/inputs/ErrorText';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import type { TripBooks } from '../../../data/books';
import type { Person } from '../../../data/people';
import { deviceLocale } from '../../../locale/device';
import { space } from '../../../theme/metrics';
import type { TypedExpense } from '../editor/expenseForm';
import { money } from '../wording';
import { SharerRow } from './SharerRow';
import { draftOf, readDraft, sharerIds, shortfallOf } from './splitDraft';

const modes = [
  { value: 'equal', label: 'Equally' },
  { value: 'shares', label: 'By shares' },
  { value: 'exact', label: 'By amounts' },
] as const;

interface Props {
  visible: boolean;
  /** The editor's values when the sheet opened. */
  expense: TypedExpense & Split & { id: string };
  /** Everyone who can be given a part. */
  people: Person[];
  books: Pick<TripBooks, 'trip' | 'guests'>;
  /** With the new split, unless it is unchanged or names nobody. */
  onClose: (split?: Split) => void;
}

export function SplitSheet({ visible, expense, people, books: { trip, guests }, onClose }: Props) {
  const { currency } = expense;
  const locale = deviceLocale.tag;
  const [opened] = useState(() => draftOf(splitToEdit(expense, guests), currency, locale));
  const [draft, setDraft] = useState(opened);
  const [wasRefused, setRefused] = useState(false);

  const amount = readAmount(expense.amount, currency, locale);
  const rate = readRate(expense.rateToTrip, locale);
  const { split, reasons } = readDraft(draft, currency, locale);
  const changed = draft !== opened && sharerIds(split).length > 0 ? split : undefined;
  const shortfall = shortfallOf(split, amount.ok ? amount.value : null, currency, locale);
  const parts =
    split.exactAmounts ??
    (amount.ok && rate.ok
      ? partsOf({ ...expense, ...changed, amount: amount.value, rateToTrip: rate.value }, trip, guests)
      : null);
  const hasEveryone = people.every(({ id }) => draft.weights[id]);

  function finish() {
    if (shortfall || Object.keys(reasons).length > 0) setRefused(true);
    else onClose(changed);
  }

  return (
    <Sheet
      visible={visible}
      onClose={() => onClose(changed)}
      title="Split"
      subtitle={amount.ok ? money(amount.value, currency) : undefined}
      layout="rows"
      footer={
        <>
          {wasRefused ? (
            <ErrorText message={shortfall} />
          ) : (
            shortfall && (
              <Text role="status" variant="small" tone="muted">
                {shortfall}
              </Text>
            )
          )}
          <Button label="Done" onPress={finish} />
        </>
      }
    >
      <View style={styles.modes}>
        <SegmentedControl
          label="How to split"
          options={modes}
          value={draft.mode}
          onChange={(mode) => setDraft({ ...draft, mode })}
        />
      </View>
      {draft.mode === 'equal' && (
        <ListRow
          role="checkbox"
          aria-checked={hasEveryone}
          title="Everyone"
          trailing={<CheckMark checked={hasEveryone} />}
          onPress={() =>
            setDraft({ ...draft, weights: equalShares(hasEveryone ? [] : people.map(({ id }) => id)) })
          }
        />
      )}
      {people.map((person) => {
        const part = parts?.[person.id];
        return (
          <SharerRow
            key={person.id}
            person={person}
            mode={draft.mode}
            weight={draft.weights[person.id] ?? 0}
            typedAmount={draft.typedAmounts[person.id] ?? ''}
            currency={currency}
            part={part && money(part, split.exactAmounts ? currency : trip.currency)}
            error={wasRefused ? reasons[person.id] : undefined}
            setDraft={setDraft}
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({ modes: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
