import { amountLeft, readAmount } from '@wayhuddle/domain';
import Info from 'lucide-react-native/icons/info';
import { Controller, useWatch } from 'react-hook-form';
import { ControlledInput } from '../../../components/inputs/ControlledInput';
import { DayInput } from '../../../components/inputs/DayInput';
import { NoticeStrip } from '../../../components/NoticeStrip';
import { deviceLocale } from '../../../locale/device';
import type { ScreenProps } from '../../../navigation/routes';
import { EntryEditorScreen } from '../EntryEditorScreen';
import { PersonInput } from '../PersonInput';
import { money, unsigned } from '../wording';
import { usePaymentEditor } from './usePaymentEditor';

const parties = [
  { name: 'fromId', label: 'Paid by' },
  { name: 'toId', label: 'Paid to' },
] as const;

export function PaymentEditor({ route: { params } }: ScreenProps<'PaymentEditor'>) {
  const editing = usePaymentEditor(params);
  const { control, people, known, recordedMeanwhile: other } = editing;
  return (
    <EntryEditorScreen noun="payment" tripId={params.tripId} editing={editing}>
      {other && (
        <NoticeStrip
          rounded
          icon={Info}
          message={`${people.get(other.createdBy).name} just marked ${money(other.amount, other.currency)} of this as paid.`}
        />
      )}
      <AmountInput {...editing} />
      {parties.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ deps: 'toId' }}
          render={({ field, fieldState }) => (
            <PersonInput
              label={label}
              people={people}
              also={known}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <DayInput control={control} name="date" label="Date" />
    </EntryEditorScreen>
  );
}

function AmountInput({ control, suggested, unconverted }: ReturnType<typeof usePaymentEditor>) {
  const [text, currency, fromId, toId] = useWatch({
    control,
    name: ['amount', 'currency', 'fromId', 'toId'],
  });
  const amount = readAmount(text, currency, deviceLocale.tag);
  const owed = suggested?.fromId === fromId && suggested.toId === toId ? suggested.amount : undefined;

  function hint() {
    if (!amount.ok)
      return (
        unconverted &&
        `Recorded as ${money(unconverted.amount, unconverted.currency)}. Enter it in ${currency}`
      );
    const understood = money(amount.value, currency);
    if (!owed) return understood;
    const left = amountLeft(owed, [amount.value]);
    if (left === '0') return `${understood} · In full. Enter less for a part`;
    return `${understood} · ${money(unsigned(left), currency)} ${left.startsWith('-') ? 'more than is owed' : 'still to pay'}`;
  }

  return (
    <ControlledInput
      control={control}
      name="amount"
      label="Amount"
      large
      inputMode="decimal"
      selectTextOnFocus
      suffix={currency}
      hint={hint()}
    />
  );
}
