import { zodResolver } from '@hookform/resolvers/zod';
import { equalShares, everyoneIn, reconcileExpense } from '@wayhuddle/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '../../../components/hooks/useLeaveGuard';
import { usePeopleOf } from '../../../data/people';
import { useUserId } from '../../../data/stores';
import { useTrip } from '../../../data/trips';
import { useRecordEditor } from '../../../data/useRecordEditor';
import { useFirstView, useView } from '../../../data/views';
import { today } from '../../../locale/dates';
import { deviceLocale } from '../../../locale/device';
import type { EditorParams } from '../../../navigation/routes';
import { newId } from '../../../services/ids';
import { expenseFormSchema, pricedIn, startingForm } from './expenseForm';

const resolver = zodResolver(expenseFormSchema(deviceLocale.tag));

export function useExpenseEditor(params: EditorParams<'expenses'>) {
  // The id decides who gets the odd cent, so the split's preview needs it before the expense exists.
  const [id] = useState(() => params.recordId ?? newId());
  const record = useRecordEditor('expenses', { ...params, recordId: id }, reconcileExpense);
  const trip = useTrip(params.tripId);
  const guests = useView('guests', trip.id).records;
  // The other expenses only suggest a currency and a rate.
  const expenses = useFirstView('expenses', trip.id).records;
  const people = usePeopleOf(trip, guests);
  const payerId = useUserId();
  const setting = { trip, expenses, locale: deviceLocale.tag };

  const [start] = useState(() => startingForm({ payerId, date: today(), ...record.startingValues }, setting));
  const form = useForm({ resolver, defaultValues: start });
  const { isSubmitted } = form.formState;
  const { guard, leave } = useLeaveGuard(form.control, params.draft !== undefined);

  const submit = form.handleSubmit(async ({ shares, ...fields }) => {
    await record.save({ ...fields, shares: shares ?? equalShares(everyoneIn(trip, guests)) });
    leave();
  });

  /** A rate never carries over to another currency. */
  function setCurrency(currency: string) {
    if (currency === form.getValues('currency')) return;
    const next = currency === start.currency ? start : pricedIn(currency, setting);
    for (const name of ['currency', 'rateCurrency', 'rateToTrip'] as const)
      form.setValue(name, next[name], { shouldDirty: true });
    recheck();
  }

  /** The money fields are judged together, so a change to one can mend another's error. */
  function recheck() {
    if (isSubmitted) void form.trigger(['amount', 'rateToTrip', 'exactAmounts']);
  }

  return {
    id,
    control: form.control,
    getValues: form.getValues,
    record,
    books: { trip, guests, expenses },
    people,
    guard,
    submit,
    leave,
    setCurrency,
    recheck,
  };
}

export type ExpenseEditing = ReturnType<typeof useExpenseEditor>;
