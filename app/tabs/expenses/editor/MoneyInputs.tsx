import {
  convertedAmount,
  lastRate,
  printRate,
  readAmount,
  readRate,
  usedCurrencies,
} from '@wayhuddle/domain';
import { useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';
import { ControlledInput } from '../../../components/inputs/ControlledInput';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../data/profile';
import { deviceLocale } from '../../../locale/device';
import { CurrencyInput } from '../../../parts/CurrencyInput';
import { space } from '../../../theme/metrics';
import { money } from '../wording';
import type { ExpenseEditing } from './useExpenseEditor';

export function MoneyInputs({ editing, onDone }: { editing: ExpenseEditing; onDone: () => void }) {
  const { control, getValues, record, setCurrency, recheck } = editing;
  const { trip, expenses } = editing.books;
  const [currency, rateCurrency] = useWatch({ control, name: ['currency', 'rateCurrency'] });
  // An expense that opens in the trip's currency may hold an idle rate to a former one. Any other rate is required.
  const [withIdleRate] = useState(currency === trip.currency ? currency : null);
  const homeCurrency = useProfile()?.homeCurrency;
  const used = useMemo(() => usedCurrencies(expenses), [expenses]);
  const rate = useRef<TextInput>(null);
  return (
    <>
      <View style={styles.pair}>
        <ControlledInput
          control={control}
          name="amount"
          label="Amount"
          large
          inputMode="decimal"
          autoFocus={!record.opened}
          onChangeText={recheck}
          enterKeyHint="next"
          onSubmitEditing={() => (getValues('rateToTrip') ? onDone() : rate.current?.focus())}
          submitBehavior="submit"
          style={styles.amount}
        />
        <CurrencyInput
          short
          label="Currency"
          value={currency}
          onChange={setCurrency}
          likely={{ title: 'For this trip', currencies: [trip.currency, ...used, homeCurrency] }}
          style={styles.currency}
        />
      </View>
      {currency !== rateCurrency && currency !== withIdleRate && (
        <ControlledInput
          control={control}
          ref={rate}
          name="rateToTrip"
          label="Exchange rate"
          prefix={`1 ${currency} =`}
          suffix={rateCurrency}
          inputMode="decimal"
          onChangeText={recheck}
          enterKeyHint="next"
          onSubmitEditing={onDone}
          submitBehavior="submit"
        />
      )}
      <Understood editing={editing} />
    </>
  );
}

/** Says back the amount and the rate as they were read, and what they come to. */
function Understood({ editing: { control, books } }: { editing: ExpenseEditing }) {
  const { trip, expenses } = books;
  const [amountText, currency, rateText, rateCurrency] = useWatch({
    control,
    name: ['amount', 'currency', 'rateToTrip', 'rateCurrency'],
  });
  const lastUsed = useMemo(
    () => lastRate(expenses, currency, rateCurrency),
    [expenses, currency, rateCurrency],
  );
  const amount = readAmount(amountText, currency, deviceLocale.tag);
  const rate = readRate(rateText, deviceLocale.tag);

  const isLastUsed = rate.ok && rate.value === lastUsed;

  function sum() {
    if (!amount.ok) return '';
    const typed = money(amount.value, currency);
    if (!rate.ok || currency === trip.currency) return typed;
    const priced = { amount: amount.value, currency, rateToTrip: rate.value, rateCurrency };
    const steps = [...new Set([currency, rateCurrency, trip.currency])].slice(1).flatMap((step) => {
      const converted = convertedAmount(priced, { currency: step, formerRates: trip.formerRates });
      return converted ? money(converted, step) : [];
    });
    const atRate = isLastUsed ? '' : ` at ${printRate(rate.value, deviceLocale.tag)}`;
    return [typed + atRate, ...steps].join(' = ');
  }

  function source() {
    if (currency === trip.currency) return 'Trip currency, so the rate is 1';
    if (rateCurrency !== trip.currency) return `By the trip’s rate from ${rateCurrency}`;
    return isLastUsed ? 'Last rate used on this trip' : '';
  }

  return (
    <Text testID="understood" variant="small" tone="muted" style={styles.understood}>
      {[sum(), source()].filter(Boolean).join(' · ') || 'Use the rate on your receipt or card statement'}
    </Text>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  amount: { flex: 2 },
  currency: { flex: 1, minWidth: 100 },
  understood: { marginTop: -space.sm },
});
