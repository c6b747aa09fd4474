import { zodResolver } from '@hookform/resolvers/zod';
import {
  checkParties,
  needsRate,
  paymentSchema,
  printToEdit,
  readAmount,
  seenLookAlikes,
} from '@wayhuddle/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLeaveGuard } from '../../../components/hooks/useLeaveGuard';
import { useBooks } from '../../../data/books';
import { usePeopleOf } from '../../../data/people';
import { useUserId } from '../../../data/stores';
import { useRecordEditor } from '../../../data/useRecordEditor';
import { today } from '../../../locale/dates';
import { deviceLocale } from '../../../locale/device';
import type { EditorParams } from '../../../navigation/routes';
import { valueOf } from '../editor/expenseForm';

const { currency, date } = paymentSchema.shape;
const person = z.string().min(1, 'Choose a person');

const resolver = zodResolver(
  z.intersection(
    z.object({ fromId: person, toId: person, date }).superRefine(checkParties),
    z.object({ amount: z.string(), currency }).transform((typed, context) => ({
      ...typed,
      amount: valueOf(readAmount(typed.amount, typed.currency, deviceLocale.tag), 'amount', context),
    })),
  ),
);

export function usePaymentEditor(params: EditorParams<'payments'>) {
  const record = useRecordEditor('payments', params);
  const books = useBooks(params.tripId);
  const { trip } = books;
  const people = usePeopleOf(trip, books.guests);
  // What arrives while the editor covers Balances has not been seen, and may be this very payment.
  const [seenBooks] = useState(books);
  const userId = useUserId();

  const start = {
    fromId: userId,
    toId: '',
    amount: '',
    currency: trip.currency,
    date: today(),
    ...record.startingValues,
  };
  // A payment has no rate of its own, so one that the trip cannot convert is typed again in the trip's currency.
  const unconverted = start.amount && needsRate(start, trip) ? start : undefined;
  const priced = unconverted
    ? { amount: '', currency: trip.currency }
    : {
        amount: start.amount && printToEdit(start.amount, start.currency, deviceLocale.tag),
        currency: start.currency,
      };
  const form = useForm({
    resolver,
    defaultValues: { fromId: start.fromId, toId: start.toId, date: start.date, ...priced },
  });

  const wasRefused = Boolean(params.recordId && params.draft);
  const { guard, leave } = useLeaveGuard(form.control, wasRefused);

  const submit = form.handleSubmit(async (fields) => {
    await record.save({
      ...fields,
      distinctFrom: record.opened?.distinctFrom ?? seenLookAlikes(fields, seenBooks),
    });
    leave();
  });

  const suggested = wasRefused ? undefined : params.draft;
  const recordedMeanwhile =
    suggested &&
    books.payments.find(
      (payment) =>
        payment.fromId === suggested.fromId &&
        payment.toId === suggested.toId &&
        payment.createdBy !== userId &&
        !payment.deleted &&
        !seenBooks.payments.some(({ id }) => id === payment.id),
    );
  // Those who have left can still pay and be paid.
  const known = [...Object.keys(trip.people), start.fromId, start.toId];
  return {
    control: form.control,
    record,
    people,
    known,
    unconverted,
    suggested,
    recordedMeanwhile,
    guard,
    submit,
    leave,
  };
}
